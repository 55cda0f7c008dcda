import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {Icon} from '../../../components/Icon';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {ModalSheet} from '../../../components/ModalSheet';
import {mdiAccountGroupOutline, mdiCheck, mdiChevronDown} from '../../../theme/icons.generated';
import {ProfileAvatar} from '../../catalog/ProfileAvatar';
import {useHosts} from '../../organizer/useHosts';

interface Props {
  profileId?: string;
  onChange: (profileId?: string) => void;
}

/** Renders nothing for an organizer who has no profiles to choose between. */
export function ProfileChip({profileId, onChange}: Props) {
  const {t} = useTranslation(['statistics', 'common']);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {hosts: profiles} = useHosts();
  const selectedName = profiles.find(({id}) => id === profileId)?.name ?? t('profile.unknown');
  if (profiles.length < 2 && !profileId) {
    return null;
  }

  function getOptionProps(optionId?: string) {
    const isSelected = optionId === profileId;
    return {
      role: 'radio' as const,
      'aria-checked': isSelected,
      trailing: isSelected && <Icon path={mdiCheck} tone="accent" />,
      onPress: () => {
        setIsSheetOpen(false);
        onChange(optionId);
      },
    };
  }

  return (
    <>
      <Chip
        role="button"
        label={profileId ? selectedName : t('profile.all')}
        trailingIcon={mdiChevronDown}
        isSelected={Boolean(profileId)}
        onPress={() => setIsSheetOpen(true)}
      />
      <ModalSheet
        title={t('profile.title')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <ListGroup>
          <ListRow title={t('profile.all')} icon={mdiAccountGroupOutline} {...getOptionProps()} />
          {profiles.map(profile => (
            <ListRow
              key={profile.id}
              title={profile.name}
              subtitle={t(`common:profileKind.${profile.kind}`)}
              leading={<ProfileAvatar profile={profile} size={38} />}
              {...getOptionProps(profile.id)}
            />
          ))}
        </ListGroup>
      </ModalSheet>
    </>
  );
}
