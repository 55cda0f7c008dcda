import type {RegistrationStatus} from '../../api/schema';
import {
  mdiCheckCircleOutline,
  mdiCloseCircleOutline,
  mdiTimerSand,
} from '../../theme/icons.generated';
import type {FillTone} from '../../theme/themes';

export const STATUS_APPEARANCES: Record<RegistrationStatus, {tone: FillTone; icon: string}> = {
  confirmed: {tone: 'success', icon: mdiCheckCircleOutline},
  waitlisted: {tone: 'warning', icon: mdiTimerSand},
  cancelled_by_user: {tone: 'secondary', icon: mdiCloseCircleOutline},
  cancelled_by_organizer: {tone: 'danger', icon: mdiCloseCircleOutline},
};
