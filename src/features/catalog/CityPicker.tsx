import {useTranslation} from 'react-i18next';
import type {Place} from '../../api/schema';
import {ModalSheet} from '../../components/ModalSheet';
import {CityOptions, type CityOptionsProps} from './components/CityOptions';

interface Props extends CityOptionsProps {
  isOpen: boolean;
  /** Also called after `onSelect`. */
  onClose: () => void;
}

export function CityPicker({isOpen, onClose, onSelect, near}: Props) {
  const {t} = useTranslation('catalog');

  function selectPlace(place: Place) {
    onSelect(place);
    onClose();
  }

  return (
    <ModalSheet hasOwnList isOpen={isOpen} onClose={onClose} title={t('cities.title')}>
      <CityOptions near={near} onSelect={selectPlace} />
    </ModalSheet>
  );
}
