import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProfileCard} from '../../../api/schema';
import {Icon} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {ModalSheet} from '../../../components/ModalSheet';
import {Text} from '../../../components/Text';
import {mdiCheck} from '../../../theme/icons.generated';
import {ProfileAvatar} from '../../catalog/ProfileAvatar';
import {useHosts} from '../../organizer/useHosts';

interface Props {
  host: ProfileCard;
  canChange?: boolean;
  onSelect: (host: ProfileCard) => void;
}

export function HostPicker({host, canChange = true, onSelect}: Props) {
  const {t} = useTranslation(['eventEditor', 'common']);
  const {hosts} = useHosts();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const hasChoice = canChange && hosts.length > 1;

  function selectHost(newHost: ProfileCard) {
    setIsSheetOpen(false);
    onSelect(newHost);
  }

  return (
    <>
      <ListGroup>
        <ListRow
          leading={<ProfileAvatar profile={host} size={40} />}
          title={host.name}
          subtitle={t('basics.host')}
          trailing={
            hasChoice && (
              <Text variant="control" tone="accent">
                {t('common:change')}
              </Text>
            )
          }
          onPress={hasChoice ? () => setIsSheetOpen(true) : undefined}
        />
      </ListGroup>
      <ModalSheet
        title={t('basics.chooseHost')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <ListGroup>
          {hosts.map(option => (
            <ListRow
              key={option.id}
              role="radio"
              aria-checked={option.id === host.id}
              leading={<ProfileAvatar profile={option} />}
              title={option.name}
              subtitle={`${t(`common:profileKind.${option.kind}`)} · ${option.city}`}
              trailing={option.id === host.id && <Icon path={mdiCheck} tone="accent" />}
              onPress={() => selectHost(option)}
            />
          ))}
        </ListGroup>
      </ModalSheet>
    </>
  );
}
