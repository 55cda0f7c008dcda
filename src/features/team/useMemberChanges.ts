import {useTranslation} from 'react-i18next';
import type {ProfileCard} from '../../api/schema';
import {useToast} from '../../components/useToast';
import {useConfirmWrite} from '../../hooks/useConfirmWrite';
import {useGuardedAction} from '../../hooks/useGuardedAction';
import {mdiCheck} from '../../theme/icons.generated';
import {useRemoveMemberMutation, useUpdateMemberMutation} from './api';

export type MemberChange = 'promote' | 'demote' | 'demoteSelf' | 'remove' | 'withdraw' | 'leave';

export function useMemberChanges(school: Pick<ProfileCard, 'id' | 'name'>) {
  const {t} = useTranslation('team');
  const confirmWrite = useConfirmWrite();
  const showToast = useToast();
  const runGuardedAction = useGuardedAction();
  const [updateMember] = useUpdateMemberMutation();
  const [removeMember] = useRemoveMemberMutation();

  function sendChange(change: MemberChange, memberId: string) {
    const key = {schoolId: school.id, memberId};
    switch (change) {
      case 'promote':
        return updateMember({...key, role: 'admin'});
      case 'demote':
      case 'demoteSelf':
        return updateMember({...key, role: 'teacher'});
      case 'remove':
      case 'withdraw':
      case 'leave':
        return removeMember(key);
    }
  }

  /** Asks first, and resolves to whether the change succeeded. */
  async function applyChange(
    change: MemberChange,
    member: {id: string; email?: string},
  ): Promise<boolean> {
    const isConfirmed = await confirmWrite({
      title: t(`${change}.title`),
      message: t(`${change}.message`, {email: member.email, school: school.name}),
      confirmLabel: t(`${change}.confirm`),
      isDestructive: change !== 'promote' && change !== 'demote',
    });
    if (!isConfirmed) {
      return false;
    }
    return runGuardedAction(async () => {
      await sendChange(change, member.id).unwrap();
      showToast({message: t(`${change}.done`), icon: mdiCheck});
    });
  }

  return {applyChange};
}
