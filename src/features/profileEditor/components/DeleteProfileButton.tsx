import {useTranslation} from 'react-i18next';
import type {Profile} from '../../../api/schema';
import {Button} from '../../../components/Button';
import {useConfirm} from '../../../components/useConfirm';
import {useGuardedAction} from '../../../hooks/useGuardedAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {mdiTrashCanOutline} from '../../../theme/icons.generated';
import {useLazyGetProfileQuery, type ProfileKey} from '../../profiles/api';
import {useDeleteProfileMutation} from '../api';

interface Props extends ProfileKey {
  onDeleted: () => void;
}

export function DeleteProfileButton({kind, id, onDeleted}: Props) {
  const {t} = useTranslation(['profileEditor', 'common']);
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const runGuardedAction = useGuardedAction();
  const [fetchProfile, {isFetching}] = useLazyGetProfileQuery();
  const [deleteProfile, {isLoading: isDeleting}] = useDeleteProfileMutation();

  function confirmDeletion({name, futureEventCount: count}: Profile) {
    const effect = count > 0 ? t('deletion.futureEvents', {count}) : t('deletion.noFutureEvents');
    return confirm({
      title: t('deletion.title', {name}),
      message: `${effect} ${t('deletion.permanent')}`,
      confirmLabel: t('common:delete'),
      cancelLabel: t('deletion.keep'),
      isDestructive: true,
    });
  }

  async function deleteAfterConfirmation() {
    // Events may have been published since the editor opened.
    const profile = await fetchProfile({kind, id}).unwrap();
    if (await confirmDeletion(profile)) {
      await deleteProfile({kind, id}).unwrap();
      onDeleted();
    }
  }

  return (
    <Button
      variant="danger"
      icon={mdiTrashCanOutline}
      label={t('deletion.action')}
      isLoading={isFetching || isDeleting}
      isDimmed={!isOnline}
      onPress={() => runGuardedAction(deleteAfterConfirmation)}
    />
  );
}
