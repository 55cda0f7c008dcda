import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ModalSheet} from '../../components/ModalSheet';
import {useToast} from '../../components/useToast';
import {StyleOptions} from './components/StyleOptions';

interface Props {
  isOpen: boolean;
  onClose: () => void;
  /** Style slugs in the order of selection. */
  value: readonly string[];
  onChange: (slugs: string[]) => void;
  maxCount?: number;
}

export function StylePicker({isOpen, onClose, value, onChange, maxCount = Infinity}: Props) {
  const {t} = useTranslation(['catalog', 'common', 'errors']);
  const showToast = useToast();

  function changeSelection(slugs: string[]) {
    if (slugs.length > maxCount) {
      showToast({message: t('errors:field.too_many', {count: maxCount})});
    } else {
      onChange(slugs);
    }
  }

  return (
    <ModalSheet
      hasOwnList
      isOpen={isOpen}
      onClose={onClose}
      title={t('styles.title')}
      subtitle={t('styles.selectedCount', {count: value.length})}
      action={
        value.length > 0 ? {label: t('common:clear'), onPress: () => onChange([])} : undefined
      }
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <StyleOptions value={value} onChange={changeSelection} />
    </ModalSheet>
  );
}
