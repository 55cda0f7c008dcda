import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef, useState} from 'react';
import {useController, useFormState, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View, type ScrollViewInstance} from 'react-native';
import type {ProfileCard} from '../../../api/schema';
import {ActionBar} from '../../../components/ActionBar';
import {Button} from '../../../components/Button';
import {FormScreen} from '../../../components/FormScreen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {SectionHeader} from '../../../components/SectionHeader';
import {SelectField} from '../../../components/SelectField';
import {Text} from '../../../components/Text';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {CityPicker} from '../../catalog/CityPicker';
import {CategoryFields} from '../../eventEditor/components/CategoryFields';
import {HostPicker} from '../../eventEditor/components/HostPicker';
import type {ImportValues} from '../useImportForm';
import {ExportHelp} from './ExportHelp';
import {FileField} from './FileField';

interface Props {
  isLoading: boolean;
  onSelectHost: (host: ProfileCard) => void;
  onSubmit: () => void;
}

export function ImportForm({isLoading, onSelectHost, onSubmit}: Props) {
  const {t} = useTranslation(['calendar', 'navigation']);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const scrollViewRef = useRef<ScrollViewInstance>(null);
  const host = useWatch<ImportValues, 'host'>({name: 'host'});
  const fileError = useFormState<ImportValues>().errors.file;

  useEffect(() => {
    if (fileError) {
      scrollViewRef.current?.scrollTo({y: 0, animated: false});
    }
  }, [fileError]);

  return (
    <FormScreen
      scrollViewRef={scrollViewRef}
      header={
        <ScreenHeader title={t('navigation:screen.CalendarImport')} onBack={navigation.goBack} />
      }
      footer={
        <ActionBar>
          <Button
            label={t('form.submit')}
            isLoading={isLoading}
            isDimmed={!isOnline}
            onPress={onSubmit}
          />
        </ActionBar>
      }
    >
      <View>
        <FileField />
        <ExportHelp />
      </View>
      <View>
        <SectionHeader title={t('form.defaults')} />
        <Text variant="secondary">{t('form.defaultsHint')}</Text>
      </View>
      <HostPicker host={host} onSelect={onSelectHost} />
      <CategoryFields />
      <CityField />
    </FormScreen>
  );
}

function CityField() {
  const {t} = useTranslation(['calendar', 'venue']);
  const {field} = useController<ImportValues, 'city'>({name: 'city'});
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <SelectField
        label={t('venue:city')}
        value={field.value.name}
        hint={t('form.cityHint')}
        hasChevron
        onPress={() => setIsPickerOpen(true)}
      />
      <CityPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        onSelect={field.onChange}
        near={field.value}
      />
    </>
  );
}
