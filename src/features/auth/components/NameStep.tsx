import {useTranslation} from 'react-i18next';
import {DisplayNameForm} from './DisplayNameForm';
import {StepHeading} from './StepHeading';

export function NameStep() {
  const {t} = useTranslation(['auth', 'common']);

  return (
    <>
      <StepHeading title={t('name.title')} description={t('name.description')} />
      <DisplayNameForm submitLabel={t('common:continue')} />
    </>
  );
}
