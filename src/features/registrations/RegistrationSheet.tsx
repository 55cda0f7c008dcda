import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../api/schema';
import {Button} from '../../components/Button';
import {QueryErrorState} from '../../components/QueryErrorState';
import {Sheet, type SheetHandle} from '../../components/Sheet';
import {Skeleton, SkeletonGroup} from '../../components/Skeleton';
import {useToast} from '../../components/useToast';
import {useDiscardGuard} from '../../hooks/useDiscardGuard';
import {useFormatters} from '../../i18n/formatters';
import type {ScreenProps} from '../../navigation/routes';
import {mdiCalendarPlusOutline} from '../../theme/icons.generated';
import {radius} from '../../theme/tokens';
import {useGetEventQuery} from '../events/api';
import {useEventLinks} from '../events/useEventLinks';
import {RegistrationFields} from './components/RegistrationFields';
import {RegistrationFooter} from './components/RegistrationFooter';
import {RegistrationResult} from './components/RegistrationResult';
import {SeriesResult} from './components/SeriesResult';
import {STATUS_APPEARANCES} from './statusAppearances';
import {useRegistrationForm} from './useRegistrationForm';
import {useRegistrationOutcome} from './useRegistrationOutcome';

function LoadedRegistrationSheet({event, onClose}: {event: EventDetail; onClose: () => void}) {
  const {t} = useTranslation(['registrations', 'events', 'common']);
  const {formatEventStart} = useFormatters();
  const showToast = useToast();
  const sheetRef = useRef<SheetHandle>(null);
  const {addToCalendar} = useEventLinks(event, event);
  const {form, submitForm, submitError, createdRegistrations} = useRegistrationForm(event);
  const outcome = useRegistrationOutcome(event, createdRegistrations);
  const {isDirty, isSubmitting} = form.formState;
  const {confirmLeaving} = useDiscardGuard(isDirty && !outcome);
  const subtitle = `${event.title} · ${formatEventStart(event.startAt, event.endAt)}`;

  if (!outcome) {
    return (
      <Sheet
        title={t('form.title')}
        subtitle={subtitle}
        canClose={() => !isSubmitting && confirmLeaving()}
        onClose={onClose}
        footer={
          <RegistrationFooter
            event={event}
            control={form.control}
            submitError={submitError}
            onSubmit={submitForm}
          />
        }
      >
        <RegistrationFields event={event} control={form.control} />
      </Sheet>
    );
  }

  const isSeries = form.getValues('scope') === 'following';
  const closeWithToast = () => {
    onClose();
    showToast({message: outcome.summary, icon: STATUS_APPEARANCES[outcome.status].icon});
  };
  return (
    <Sheet
      ref={sheetRef}
      title={t('result.title')}
      subtitle={subtitle}
      onClose={closeWithToast}
      footer={
        <>
          {addToCalendar && outcome.status === 'confirmed' && !isSeries && (
            <Button
              variant="secondary"
              icon={mdiCalendarPlusOutline}
              label={t('events:addToCalendar')}
              onPress={addToCalendar}
            />
          )}
          <Button label={t('common:done')} onPress={() => sheetRef.current?.close()} />
        </>
      }
    >
      <RegistrationResult event={event} {...outcome} />
      {isSeries && <SeriesResult event={event} registrations={createdRegistrations} />}
    </Sheet>
  );
}

export function RegistrationSheet({navigation, route}: ScreenProps<'Registration'>) {
  const {t} = useTranslation('registrations');
  const {currentData: event, error, isFetching, refetch} = useGetEventQuery(route.params.eventId);

  if (event) {
    return <LoadedRegistrationSheet key={event.id} event={event} onClose={navigation.goBack} />;
  }
  return (
    <Sheet title={t('form.title')} onClose={navigation.goBack}>
      {error ? (
        <QueryErrorState error={error} onRetry={refetch} isRetrying={isFetching} />
      ) : (
        <SkeletonGroup>
          <Skeleton height={280} borderRadius={radius.card} />
        </SkeletonGroup>
      )}
    </Sheet>
  );
}
