import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProfileCard} from '../../api/schema';
import {API_BASE_PATH} from '../../api/urls';
import {ModalSheet} from '../../components/ModalSheet';
import {Text} from '../../components/Text';
import {mdiCalendarSyncOutline} from '../../theme/icons.generated';
import {getProfilePath} from '../profiles/api';
import {FeedActions} from './components/FeedActions';

/** Returns the menu action for a profile's public feed. Render `feedSheet` beside the menu. */
export function useProfileFeed(profile: ProfileCard) {
  const {t} = useTranslation('calendar');
  const [isOpen, setIsOpen] = useState(false);

  const feedAction = {
    label: t('feed.title'),
    icon: mdiCalendarSyncOutline,
    onPress: () => setIsOpen(true),
  };
  const feedSheet = (
    <ModalSheet
      title={t('feed.title')}
      subtitle={profile.name}
      isOpen={isOpen}
      onClose={() => setIsOpen(false)}
    >
      <FeedActions
        name={profile.name}
        path={`${API_BASE_PATH}${getProfilePath(profile)}/calendar.ics`}
      />
      <Text variant="secondary">{t('feed.description')}</Text>
    </ModalSheet>
  );
  return {feedAction, feedSheet};
}
