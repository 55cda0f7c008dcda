import {useTranslation} from 'react-i18next';
import {ActionSheet} from '../../../components/ActionSheet';
import {useNewProfileActions} from '../useNewProfileActions';

export function NewProfileSheet(sheetProps: {isOpen: boolean; onClose: () => void}) {
  const {t} = useTranslation('navigation');
  const actions = useNewProfileActions();

  return <ActionSheet {...sheetProps} title={t('screen.NewProfile')} actions={actions} />;
}
