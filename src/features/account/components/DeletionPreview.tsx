import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {AccountDeletionPreview} from '../../../api/schema';
import {Banner} from '../../../components/Banner';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {mdiAlertCircleOutline, mdiCalendarRemoveOutline} from '../../../theme/icons.generated';
import {ProfileAvatar} from '../../catalog/ProfileAvatar';

export function DeletionPreview({soleAdminSchools, futureEventCount}: AccountDeletionPreview) {
  const {t} = useTranslation('account');
  const navigation = useNavigation();

  return (
    <>
      {soleAdminSchools.length > 0 && (
        <>
          <Banner
            tone="warning"
            icon={mdiAlertCircleOutline}
            title={t('deletion.soleAdmin.title', {count: soleAdminSchools.length})}
            message={t('deletion.soleAdmin.message')}
          />
          <ListGroup>
            {soleAdminSchools.map(school => (
              <ListRow
                key={school.id}
                title={school.name}
                subtitle={t('deletion.soleAdmin.openTeam')}
                leading={<ProfileAvatar profile={school} size={42} />}
                hasChevron
                onPress={() => navigation.navigate('Team', {schoolId: school.id})}
              />
            ))}
          </ListGroup>
        </>
      )}
      {futureEventCount > 0 && (
        <Banner
          tone="warning"
          icon={mdiCalendarRemoveOutline}
          title={t('deletion.events.title', {count: futureEventCount})}
          message={t('deletion.events.message')}
        />
      )}
    </>
  );
}
