import {yupResolver} from '@hookform/resolvers/yup';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {object} from 'yup';
import {useUpdateCurrentUserMutation} from '../../../api/currentUserApi';
import {getErrorMessage} from '../../../api/errorMessages';
import {Button} from '../../../components/Button';
import {applyServerErrors} from '../../../forms/applyServerErrors';
import {FormTextField} from '../../../forms/FormTextField';
import {createTextSchema} from '../../../forms/schemas';

const displayNameFormSchema = object({displayName: createTextSchema({min: 1, max: 80})});

interface Props {
  initialName?: string;
  submitLabel: string;
  onSaved?: () => void;
}

export function DisplayNameForm({initialName = '', submitLabel, onSaved}: Props) {
  const {t} = useTranslation('auth');
  const [updateCurrentUser, {isLoading}] = useUpdateCurrentUserMutation();
  const form = useForm({
    resolver: yupResolver(displayNameFormSchema),
    defaultValues: {displayName: initialName},
  });

  const submitName = form.handleSubmit(async values => {
    const {error} = await updateCurrentUser(values);
    if (!error) {
      onSaved?.();
    } else if (!applyServerErrors(form, error)) {
      form.setError('displayName', {message: getErrorMessage(error)});
    }
  });

  return (
    <>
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
      <Button label={submitLabel} onPress={submitName} isLoading={isLoading} />
    </>
  );
}
