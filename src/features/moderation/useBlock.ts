import {useTranslation} from 'react-i18next';
import type {ProfileCard} from '../../api/schema';
import {useConfirm} from '../../components/useConfirm';
import {useToast} from '../../components/useToast';
import {useGuardedAction} from '../../hooks/useGuardedAction';
import {mdiCancel, mdiCheck} from '../../theme/icons.generated';
import {useCreateBlockMutation, useDeleteBlockMutation} from './api';

export function useBlock({id, name}: Pick<ProfileCard, 'id' | 'name'>) {
  const {t} = useTranslation('moderation');
  const runGuardedAction = useGuardedAction();
  const confirm = useConfirm();
  const showToast = useToast();
  const [createBlock] = useCreateBlockMutation();
  const [deleteBlock, {isLoading: isUnblocking}] = useDeleteBlockMutation();

  function blockProfile() {
    return runGuardedAction(async () => {
      const isConfirmed = await confirm({
        title: t('block.confirmTitle', {name}),
        message: t('block.confirmMessage'),
        confirmLabel: t('block.action'),
        isDestructive: true,
      });
      if (isConfirmed) {
        await createBlock(id).unwrap();
        showToast({message: t('block.done', {name}), icon: mdiCancel});
      }
    });
  }

  function unblockProfile() {
    return runGuardedAction(async () => {
      await deleteBlock(id).unwrap();
      showToast({message: t('unblock.done', {name}), icon: mdiCheck});
    });
  }

  return {blockProfile, unblockProfile, isUnblocking};
}
