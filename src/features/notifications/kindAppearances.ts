import type {NotificationKind} from '../../api/schema';
import {
  mdiAccountCancelOutline,
  mdiAccountGroupOutline,
  mdiAccountStarOutline,
  mdiAlarm,
  mdiCalendarPlusOutline,
  mdiCalendarRemoveOutline,
  mdiCheckDecagramOutline,
  mdiClockAlertOutline,
  mdiMessageTextOutline,
  mdiTicketConfirmationOutline,
} from '../../theme/icons.generated';
import type {FillTone} from '../../theme/themes';

export const KIND_APPEARANCES: Record<NotificationKind, {icon: string; tone: FillTone}> = {
  event_changed: {icon: mdiClockAlertOutline, tone: 'warning'},
  event_cancelled: {icon: mdiCalendarRemoveOutline, tone: 'danger'},
  new_event: {icon: mdiCalendarPlusOutline, tone: 'accent'},
  organizer_message: {icon: mdiMessageTextOutline, tone: 'accent'},
  promoted: {icon: mdiCheckDecagramOutline, tone: 'success'},
  registration_cancelled: {icon: mdiAccountCancelOutline, tone: 'danger'},
  school_invite: {icon: mdiAccountGroupOutline, tone: 'accent'},
  teacher_listed: {icon: mdiAccountStarOutline, tone: 'accent'},
  event_reminder: {icon: mdiAlarm, tone: 'accent'},
  registration_opened: {icon: mdiTicketConfirmationOutline, tone: 'success'},
};
