import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {EventDetail, RegistrationSummary, SeriesScope} from '../../../api/schema';
import {ActionSheet} from '../../../components/ActionSheet';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/useConfirm';
import {useToast} from '../../../components/useToast';
import {useEnsureOnline} from '../../../hooks/useEnsureOnline';
import {useGuardedAction} from '../../../hooks/useGuardedAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {useFormatters} from '../../../i18n/formatters';
import {mdiCalendarBlankMultiple, mdiCalendarBlankOutline} from '../../../theme/icons.generated';
import {useFollowingOccurrences} from '../../events/useOccurrences';
import {useCancelRegistrationMutation} from '../api';
import {getActionSummary} from '../getActionSummary';
import {getActiveRegistration} from '../registrationState';

interface Props {
  event: EventDetail;
  registration: RegistrationSummary;
}

export function CancelRegistrationButton({event, registration}: Props) {
  const {t} = useTranslation('registrations');
  const {formatEventStart} = useFormatters();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const ensureOnline = useEnsureOnline();
  const runGuardedAction = useGuardedAction();
  const [cancelRegistration, {isLoading}] = useCancelRegistrationMutation();
  const [isScopeSheetOpen, setIsScopeSheetOpen] = useState(false);
  const followingCount = useFollowingOccurrences(event).filter(getActiveRegistration).length;

  async function confirmAndCancel(scope: SeriesScope) {
    const losesOnlyPosition = scope === 'this' && registration.status === 'waitlisted';
    const isConfirmed = await confirm({
      title: t(`cancel.title.${scope}`),
      message: t(losesOnlyPosition ? 'cancel.positionLoss' : 'cancel.placeLoss'),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (!isConfirmed) {
      return;
    }
    const isCancelled = await runGuardedAction(
      () =>
        cancelRegistration({registrationId: registration.id, eventId: event.id, scope}).unwrap(),
      {summary: getActionSummary(event, t('cancel.pending'))},
    );
    if (isCancelled) {
      showToast({message: t('statusTitle.cancelled_by_user')});
    }
  }

  function startCancellation() {
    if (!ensureOnline()) {
      return;
    }
    if (followingCount > 0) {
      setIsScopeSheetOpen(true);
    } else {
      void confirmAndCancel('this');
    }
  }

  return (
    <>
      <Button
        variant="secondary"
        label={t('cancel.action')}
        isLoading={isLoading}
        isDimmed={!isOnline}
        onPress={startCancellation}
      />
      <ActionSheet
        title={t('cancel.scopeTitle')}
        subtitle={event.title}
        isOpen={isScopeSheetOpen}
        onClose={() => setIsScopeSheetOpen(false)}
        actions={[
          {
            label: t('scope.this'),
            subtitle: formatEventStart(event.startAt, event.endAt),
            icon: mdiCalendarBlankOutline,
            onPress: () => confirmAndCancel('this'),
          },
          {
            label: t('scope.following'),
            subtitle: t('dateCount', {count: followingCount + 1}),
            icon: mdiCalendarBlankMultiple,
            onPress: () => confirmAndCancel('following'),
          },
        ]}
      />
    </>
  );
}
