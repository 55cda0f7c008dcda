import {useTranslation} from 'react-i18next';
import {FormTextField} from '../../../forms/FormTextField';
import {LocationFields} from '../../venue/LocationFields';

export function WhereStep() {
  const {t} = useTranslation('eventEditor');
  return (
    <>
      <FormTextField
        name="venue"
        label={t('where.venue')}
        placeholder={t('where.venuePlaceholder')}
        autoCorrect={false}
      />
      <LocationFields />
    </>
  );
}
