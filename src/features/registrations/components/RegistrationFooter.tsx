import {useFormState, useWatch, type Control} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../../api/apiError';
import {getErrorMessage} from '../../../api/errorMessages';
import type {EventDetail} from '../../../api/schema';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {mdiAlertCircleOutline} from '../../../theme/icons.generated';
import type {RegistrationFormValues} from '../registrationFormSchema';
import {acceptsRegistrations, getWaitlistReason} from '../registrationState';
import {STATUS_APPEARANCES} from '../statusAppearances';

interface Props {
  event: EventDetail;
  control: Control<RegistrationFormValues>;
  submitError: unknown;
  onSubmit: () => void;
}

/** The submit button, under what the user must know before pressing it. */
export function RegistrationFooter({event, control, submitError, onSubmit}: Props) {
  const {t} = useTranslation(['registrations', 'common', 'errors']);
  const isOnline = useIsOnline();
  const {isSubmitting} = useFormState({control});
  const waitlistReason = getWaitlistReason(event, useWatch({control, name: 'danceRole'}));
  const submitLabel = t(waitlistReason ? 'form.submitWaitlisted' : 'form.submit');

  function renderNotice() {
    if (submitError || !acceptsRegistrations(event)) {
      const message = submitError
        ? getErrorMessage(submitError)
        : t('errors:code.registration_not_open');
      return <Banner tone="danger" icon={mdiAlertCircleOutline} message={message} />;
    }
    return (
      waitlistReason && (
        <Banner
          {...STATUS_APPEARANCES.waitlisted}
          message={t(`waitlistReason.${waitlistReason}`)}
        />
      )
    );
  }

  return (
    <>
      {renderNotice()}
      <Button
        label={hasErrorCode(submitError, 'timeout', 'network') ? t('common:retry') : submitLabel}
        isLoading={isSubmitting}
        isDisabled={!acceptsRegistrations(event)}
        isDimmed={!isOnline}
        onPress={onSubmit}
      />
    </>
  );
}
