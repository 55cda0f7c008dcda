import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {EventCard, EventDetail} from '../../../api/schema';
import {ActionSheet, type SheetAction} from '../../../components/ActionSheet';
import {IconButton} from '../../../components/IconButton';
import {
  mdiCalendarPlusOutline,
  mdiDotsHorizontal,
  mdiExportVariant,
  mdiMapOutline,
} from '../../../theme/icons.generated';
import {useEventLinks} from '../useEventLinks';
import {useOrganizerActions} from '../useOrganizerActions';

interface MenuProps {
  event: EventDetail;
  isOpen: boolean;
  onClose: () => void;
}

function EventMenu({event, ...sheetProps}: MenuProps) {
  const {t} = useTranslation('events');
  const {addToCalendar, showOnMap} = useEventLinks(event, event);
  const actions: SheetAction[] = [...useOrganizerActions(event)];

  if (addToCalendar) {
    actions.push({label: t('addToCalendar'), icon: mdiCalendarPlusOutline, onPress: addToCalendar});
  }
  if (showOnMap) {
    actions.push({label: t('showOnMap'), icon: mdiMapOutline, onPress: showOnMap});
  }
  return <ActionSheet {...sheetProps} title={event.title} actions={actions} />;
}

export function EventHeaderActions({event, detail}: {event: EventCard; detail?: EventDetail}) {
  const {t} = useTranslation(['events', 'common']);
  const {shareEvent} = useEventLinks(event, detail);
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <>
      {shareEvent && (
        <IconButton
          variant="floating"
          icon={mdiExportVariant}
          label={t('common:share')}
          onPress={shareEvent}
        />
      )}
      <IconButton
        variant="floating"
        icon={mdiDotsHorizontal}
        label={t('moreActions')}
        aria-expanded={isMenuOpen}
        isDimmed={!detail}
        onPress={() => setIsMenuOpen(detail !== undefined)}
      />
      {detail && (
        <EventMenu event={detail} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      )}
    </>
  );
}
