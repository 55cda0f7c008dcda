import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {Member, ProfileCard} from '../../../api/schema';
import {ActionSheet} from '../../../components/ActionSheet';
import type {ItemMenuProps} from '../../../hooks/useItemMenu';
import {
  mdiAccountOutline,
  mdiAccountRemoveOutline,
  mdiEmailRemoveOutline,
  mdiLogout,
  mdiShieldAccountOutline,
} from '../../../theme/icons.generated';
import {useMemberChanges, type MemberChange} from '../useMemberChanges';

const APPEARANCES: Record<MemberChange, {icon: string; isDanger?: boolean}> = {
  promote: {icon: mdiShieldAccountOutline},
  demote: {icon: mdiAccountOutline},
  demoteSelf: {icon: mdiAccountOutline},
  remove: {icon: mdiAccountRemoveOutline, isDanger: true},
  withdraw: {icon: mdiEmailRemoveOutline, isDanger: true},
  leave: {icon: mdiLogout, isDanger: true},
};

function listChanges({role, status, isCurrentUser}: Member): MemberChange[] {
  if (isCurrentUser) {
    return ['demoteSelf', 'leave'];
  }
  return [role === 'admin' ? 'demote' : 'promote', status === 'pending' ? 'withdraw' : 'remove'];
}

export function MemberMenu({
  item: member,
  school,
  ...sheetProps
}: ItemMenuProps<Member> & {school: ProfileCard}) {
  const {t} = useTranslation(['team', 'common']);
  const navigation = useNavigation();
  const {applyChange} = useMemberChanges(school);

  async function runChange(change: MemberChange) {
    // Only admins see the team, so either change to the user's own membership ends their access.
    if ((await applyChange(change, member)) && member.isCurrentUser) {
      navigation.goBack();
    }
  }

  const actions = listChanges(member).map(change => ({
    ...APPEARANCES[change],
    label: t(`${change}.action`),
    onPress: () => runChange(change),
  }));

  return (
    <ActionSheet
      {...sheetProps}
      title={member.email}
      subtitle={t(`common:memberRole.${member.role}`)}
      actions={actions}
    />
  );
}
