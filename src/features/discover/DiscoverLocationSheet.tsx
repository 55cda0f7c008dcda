import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Sheet, type SheetHandle} from '../../components/Sheet';
import type {ScreenProps} from '../../navigation/routes';
import {SearchAreaField} from '../location/SearchAreaField';
import {useSavedArea} from '../location/useSavedArea';

export function DiscoverLocationSheet({navigation}: ScreenProps<'DiscoverLocation'>) {
  const {t} = useTranslation('discover');
  const sheetRef = useRef<SheetHandle>(null);
  const {area, setArea} = useSavedArea();

  return (
    <Sheet
      ref={sheetRef}
      title={t('location.title')}
      subtitle={t('location.message')}
      onClose={navigation.goBack}
      footer={<Button label={t('location.showEvents')} onPress={() => sheetRef.current?.close()} />}
    >
      <SearchAreaField value={area} onChange={setArea} />
    </Sheet>
  );
}
