import {yupResolver} from '@hookform/resolvers/yup';
import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import type {EventDetail, Registration} from '../../api/schema';
import {applyServerErrors} from '../../forms/applyServerErrors';
import {useClientId} from '../../forms/useClientId';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useGuardedAction} from '../../hooks/useGuardedAction';
import {useCreateRegistrationsMutation} from './api';
import {getActionSummary} from './getActionSummary';
import {createRegistrationFormSchema, type RegistrationFormValues} from './registrationFormSchema';
import {getAllowedRoles} from './registrationState';

export function useRegistrationForm(event: EventDetail) {
  const {t} = useTranslation('registrations');
  const user = useCurrentUser();
  const runGuardedAction = useGuardedAction();
  const [createRegistrations] = useCreateRegistrationsMutation();
  const {clientId} = useClientId();
  const [createdRegistrations, setCreatedRegistrations] = useState<Registration[]>([]);
  const [submitError, setSubmitError] = useState<unknown>();

  const form = useForm<RegistrationFormValues>({
    resolver: yupResolver(createRegistrationFormSchema(getAllowedRoles(event))),
    defaultValues: {
      scope: 'this',
      attendeeName: user?.displayName ?? '',
      danceRole: null,
      partnerName: '',
      hasConsent: false,
    },
  });

  async function sendValues({scope, partnerName, danceRole, ...fields}: RegistrationFormValues) {
    const body = {
      ...fields,
      id: clientId,
      partnerName: partnerName || undefined,
      danceRole: event.roleRequired ? danceRole : undefined,
    };
    setCreatedRegistrations(await createRegistrations({eventId: event.id, scope, body}).unwrap());
  }

  function showSubmitError(error: unknown) {
    if (!applyServerErrors(form, error)) {
      setSubmitError(error);
    }
  }

  function submitValues(values: RegistrationFormValues) {
    setSubmitError(undefined);
    return runGuardedAction(() => sendValues(values), {
      summary: getActionSummary(event, t('pendingRegistration')),
      onError: showSubmitError,
    });
  }

  function submitForm() {
    // The keyboard would cover a missing role. An invalid text field takes the focus again.
    Keyboard.dismiss();
    return form.handleSubmit(submitValues)();
  }

  return {form, submitForm, submitError, createdRegistrations};
}
