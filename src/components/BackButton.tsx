import {useTranslation} from 'react-i18next';
import {mdiChevronLeft} from '../theme/icons.generated';
import {IconButton, type IconButtonProps} from './IconButton';

export function BackButton(props: Pick<IconButtonProps, 'onPress' | 'variant'>) {
  const {t} = useTranslation('common');

  return <IconButton {...props} icon={mdiChevronLeft} label={t('back')} />;
}
