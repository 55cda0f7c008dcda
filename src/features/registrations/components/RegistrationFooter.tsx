import {useController, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {isConnectionError} from '../../../api/apiError';
import {getErrorMessage} from '../../../api/errorMessages';
import type {EventDetail} from '../../../api/schema';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {CheckboxRow} from '../../../components/CheckboxRow';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {mdiAlertCircleOutline} from '../../../theme/icons.generated';
import type {RegistrationFormValues} from '../registrationFormSchema';
import {acceptsRegistrations, getWaitlistReason} from '../registrationState';

interface Props {
  event: EventDetail;
  control: Control<RegistrationFormValues>;
  submitError: unknown;
  onSubmit: () => void;
}

/** Consent is fixed above the submit button, so that a small screen cannot scroll it out of view. */
export function RegistrationFooter({event, control, submitError, onSubmit}: Props) {
  const {t} = useTranslation(['registrations', 'common', 'errors']);
  const isOnline = useIsOnline();
  const {field, fieldState, formState} = useController({control, name: 'hasConsent'});
  const [scope, danceRole] = useWatch({control, name: ['scope', 'danceRole']});
  const isClosed = !acceptsRegistrations(event);
  const joinsWaitlist = scope === 'this' && getWaitlistReason(event, danceRole) !== undefined;
  const submitLabel = t(joinsWaitlist ? 'form.submitWaitlisted' : 'form.submit');

  return (
    <>
      {(isClosed || submitError !== undefined) && (
        <Banner
          tone="danger"
          icon={mdiAlertCircleOutline}
          message={isClosed ? t('errors:code.registration_not_open') : getErrorMessage(submitError)}
        />
      )}
      <CheckboxRow
        ref={field.ref}
        label={t('form.consent')}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error?.message}
      />
      <Button
        label={isConnectionError(submitError) ? t('common:retry') : submitLabel}
        isLoading={formState.isSubmitting}
        isDisabled={isClosed}
        isDimmed={!isOnline}
        onPress={onSubmit}
      />
    </>
  );
}
