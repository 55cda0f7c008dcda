import {useCallback} from 'react';
import {useTranslation} from 'react-i18next';
import {hasErrorCode} from '../../api/apiError';
import type {Registration} from '../../api/schema';
import {useConfirm} from '../../components/useConfirm';
import {useToast} from '../../components/useToast';
import {useGuardedAction} from '../../hooks/useGuardedAction';
import {mdiCheckCircle} from '../../theme/icons.generated';
import {useConfirmRegistrationMutation} from './api';

/** Confirms a waitlisted registration. When the server finds the event full, asks before adding a place. */
export function useConfirmAttendee() {
  const {t} = useTranslation('attendees');
  const confirm = useConfirm();
  const showToast = useToast();
  const runGuardedAction = useGuardedAction();
  const [confirmRegistration, {isLoading, originalArgs}] = useConfirmRegistrationMutation();

  const confirmAttendee = useCallback(
    ({id, eventId, attendeeName: name}: Registration) =>
      runGuardedAction(async () => {
        const {error} = await confirmRegistration({id, eventId, increaseCapacity: false});
        if (hasErrorCode(error, 'event_full')) {
          const addsPlace = await confirm({
            title: t('addPlace.title'),
            message: t('addPlace.message', {name}),
            confirmLabel: t('addPlace.confirm'),
          });
          if (!addsPlace) {
            return;
          }
          await confirmRegistration({id, eventId, increaseCapacity: true}).unwrap();
        } else if (error) {
          throw error;
        }
        showToast({message: t('confirmedToast', {name}), icon: mdiCheckCircle});
      }),
    [confirm, confirmRegistration, runGuardedAction, showToast, t],
  );

  return {confirmAttendee, confirmingId: isLoading ? originalArgs?.id : undefined};
}
