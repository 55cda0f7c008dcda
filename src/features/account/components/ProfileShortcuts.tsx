import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {User} from '../../../api/schema';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {Text} from '../../../components/Text';
import {mdiStarOutline, mdiViewDashboardOutline} from '../../../theme/icons.generated';

export function ProfileShortcuts({user}: {user: User | null}) {
  const {t} = useTranslation(['account', 'navigation']);
  const navigation = useNavigation();

  return (
    <ListGroup>
      <ListRow
        title={t('navigation:screen.Organizer')}
        subtitle={t('organizerDescription')}
        icon={mdiViewDashboardOutline}
        iconTone="accent"
        hasChevron
        onPress={() => navigation.navigate('Organizer')}
      />
      {user && (
        <ListRow
          title={t('followed.open')}
          icon={mdiStarOutline}
          trailing={
            user.followedProfileCount > 0 && (
              <Text variant="secondary">{user.followedProfileCount}</Text>
            )
          }
          hasChevron
          onPress={() => navigation.navigate('FollowedProfiles')}
        />
      )}
    </ListGroup>
  );
}
