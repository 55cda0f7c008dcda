import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useUpdateCurrentUserMutation} from '../../../api/currentUserApi';
import {getErrorMessage} from '../../../api/errorMessages';
import {Button} from '../../../components/Button';
import {FormTextField} from '../../../components/FormTextField';
import {applyServerErrors} from '../../../forms/applyServerErrors';
import {displayNameFormSchema} from '../displayNameFormSchema';
import {StepHeading} from './StepHeading';

export function NameStep() {
  const {t} = useTranslation(['auth', 'common']);
  const [updateCurrentUser, {isLoading}] = useUpdateCurrentUserMutation();
  const form = useForm({
    resolver: yupResolver(displayNameFormSchema),
    defaultValues: {displayName: ''},
  });

  const submitName = form.handleSubmit(async values => {
    const {error} = await updateCurrentUser(values);
    if (error && applyServerErrors(form, error).length === 0) {
      form.setError('displayName', {message: getErrorMessage(error)});
    }
  });

  return (
    <>
      <StepHeading title={t('name.title')} description={t('name.description')} />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('name.label')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={isLoading ? undefined : () => submitName()}
      />
      <Button label={t('common:continue')} onPress={submitName} isLoading={isLoading} />
    </>
  );
}
