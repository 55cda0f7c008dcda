import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import type {User} from '../../../api/schema';
import {Avatar} from '../../../components/Avatar';
import {Icon} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {ModalSheet} from '../../../components/ModalSheet';
import {mdiPencilOutline} from '../../../theme/icons.generated';
import {DisplayNameForm} from '../../auth/components/DisplayNameForm';

export function UserCard({user: {displayName, email}}: {user: User}) {
  const {t} = useTranslation(['account', 'common']);
  const [isEditing, setIsEditing] = useState(false);
  const closeSheet = () => setIsEditing(false);

  return (
    <>
      <ListGroup>
        <ListRow
          title={displayName || t('name.add')}
          subtitle={email}
          leading={<Avatar name={displayName || email} size={54} />}
          trailing={
            <View role="img" aria-label={t('name.edit')}>
              <Icon path={mdiPencilOutline} size={20} tone="secondary" />
            </View>
          }
          onPress={() => setIsEditing(true)}
        />
      </ListGroup>
      <ModalSheet title={t('name.edit')} isOpen={isEditing} onClose={closeSheet}>
        <DisplayNameForm
          initialName={displayName}
          submitLabel={t('common:save')}
          onSaved={closeSheet}
        />
      </ModalSheet>
    </>
  );
}
