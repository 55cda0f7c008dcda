import {useTranslation} from 'react-i18next';
import type {Registration, SeriesScope} from '../../../api/schema';
import {ActionSheet} from '../../../components/ActionSheet';
import {useToast} from '../../../components/useToast';
import {useConfirmWrite} from '../../../hooks/useConfirmWrite';
import {useGuardedAction} from '../../../hooks/useGuardedAction';
import type {ItemMenuProps} from '../../../hooks/useItemMenu';
import {useFormatters} from '../../../i18n/formatters';
import {mdiAccountRemoveOutline, mdiCalendarRemoveOutline} from '../../../theme/icons.generated';
import {getWallClockAt} from '../../../utils/wallClock';
import {useCancelRegistrationMutation} from '../../registrations/api';

const SCOPE_ICONS = {this: mdiAccountRemoveOutline, following: mdiCalendarRemoveOutline};

interface Props extends ItemMenuProps<Registration> {
  isSeries: boolean;
}

export function AttendeeMenu({item: registration, isSeries, ...sheetProps}: Props) {
  const {t} = useTranslation('attendees');
  const {formatDateTime} = useFormatters();
  const confirmWrite = useConfirmWrite();
  const showToast = useToast();
  const runGuardedAction = useGuardedAction();
  const [cancelRegistration] = useCancelRegistrationMutation();
  const {id: registrationId, eventId, status, attendeeName: name, createdAt} = registration;
  const scopes: SeriesScope[] = isSeries ? ['this', 'following'] : ['this'];

  async function confirmAndCancel(scope: SeriesScope) {
    const isConfirmed = await confirmWrite({
      title: t(`cancel.title.${scope}`),
      message: t(
        status === 'waitlisted' && scope === 'this' ? 'cancel.positionLoss' : 'cancel.placeLoss',
        {name},
      ),
      confirmLabel: t('cancel.confirm'),
      cancelLabel: t('cancel.keep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await runGuardedAction(async () => {
        await cancelRegistration({registrationId, eventId, scope}).unwrap();
        showToast({message: t('cancel.toast', {name})});
      });
    }
  }

  return (
    <ActionSheet
      {...sheetProps}
      title={name}
      subtitle={t('registeredAt', {time: formatDateTime(getWallClockAt(createdAt))})}
      actions={scopes.map(scope => ({
        label: t(isSeries ? `cancel.scope.${scope}` : 'cancel.action'),
        icon: SCOPE_ICONS[scope],
        isDanger: true,
        onPress: () => confirmAndCancel(scope),
      }))}
    />
  );
}
