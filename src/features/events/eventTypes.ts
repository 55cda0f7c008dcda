import type {EventType} from '../../api/schema';
import {
  mdiDramaMasks,
  mdiMusicNoteOutline,
  mdiPartyPopper,
  mdiSchoolOutline,
  mdiShoePrint,
} from '../../theme/icons.generated';

export const EVENT_TYPE_ICONS: Record<EventType, string> = {
  class: mdiShoePrint,
  workshop: mdiSchoolOutline,
  festival: mdiPartyPopper,
  social: mdiMusicNoteOutline,
  performance: mdiDramaMasks,
};
