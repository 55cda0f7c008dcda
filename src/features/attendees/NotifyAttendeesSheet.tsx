import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {isConnectionError} from '../../api/apiError';
import {getErrorMessage} from '../../api/errorMessages';
import {Banner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {ErrorState} from '../../components/ErrorState';
import {QueryErrorState} from '../../components/QueryErrorState';
import {Sheet, type SheetHandle} from '../../components/Sheet';
import {SignInPrompt} from '../../components/SignInPrompt';
import {Skeleton, SkeletonGroup} from '../../components/Skeleton';
import {useToast} from '../../components/useToast';
import {useCurrentUser} from '../../hooks/useCurrentUser';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useFormatters} from '../../i18n/formatters';
import type {ScreenProps} from '../../navigation/routes';
import {
  mdiAlertCircleOutline,
  mdiCheckCircle,
  mdiLockOutline,
  mdiSendOutline,
} from '../../theme/icons.generated';
import {radius} from '../../theme/tokens';
import {useGetEventQuery} from '../events/api';
import {MessageFields} from './components/MessageFields';
import {useMessageForm} from './useMessageForm';

export function NotifyAttendeesSheet({navigation, route}: ScreenProps<'NotifyAttendees'>) {
  const {t} = useTranslation(['attendees', 'common', 'errors']);
  const {formatEventStart} = useFormatters();
  const {eventId} = route.params;
  const user = useCurrentUser();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const sheetRef = useRef<SheetHandle>(null);
  const {currentData: event, error, isFetching, refetch} = useGetEventQuery(eventId);
  const {form, submitForm, submitError, isSent} = useMessageForm(eventId, ({recipientCount}) => {
    sheetRef.current?.close();
    showToast({message: t('notify.sent', {count: recipientCount}), icon: mdiCheckCircle});
  });
  const {isDirty, isSubmitting} = form.formState;
  const {confirmLeaving} = useDiscardGuard(isDirty && !isSent);

  function renderContent() {
    if (!user) {
      return <SignInPrompt title={t('notify.signedOut')} />;
    }
    if (event?.canEdit) {
      return <MessageFields eventId={eventId} form={form} />;
    }
    if (error) {
      return <QueryErrorState error={error} onRetry={refetch} isRetrying={isFetching} />;
    }
    if (event && !isFetching) {
      return (
        <ErrorState
          icon={mdiLockOutline}
          message={t('errors:state.forbidden')}
          description={t('errors:state.forbiddenMessage')}
        />
      );
    }
    return (
      <SkeletonGroup>
        <Skeleton height={320} borderRadius={radius.card} />
      </SkeletonGroup>
    );
  }

  const footer = user && event?.canEdit && (
    <>
      {submitError !== undefined && (
        <Banner tone="danger" icon={mdiAlertCircleOutline} message={getErrorMessage(submitError)} />
      )}
      <Button
        label={t(isConnectionError(submitError) ? 'common:retry' : 'notify.send')}
        icon={mdiSendOutline}
        isLoading={isSubmitting}
        isDimmed={!isOnline}
        onPress={submitForm}
      />
    </>
  );

  return (
    <Sheet
      ref={sheetRef}
      title={t('notify.title')}
      subtitle={event && `${event.title} · ${formatEventStart(event.startAt, event.endAt)}`}
      canClose={() => !isSubmitting && confirmLeaving()}
      onClose={navigation.goBack}
      footer={footer}
    >
      {renderContent()}
    </Sheet>
  );
}
