import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {EventCard, EventDetail} from '../../../api/schema';
import {IconButton} from '../../../components/IconButton';
import {mdiDotsHorizontal, mdiExportVariant} from '../../../theme/icons.generated';
import {useEventLinks} from '../useEventLinks';
import {EventMenu} from './EventMenu';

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
