import {StackActions, useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {v4 as generateUuid} from 'uuid';
import {useToast} from '../../../components/useToast';
import {useGuardedAction} from '../../../hooks/useGuardedAction';
import {mdiContentCopy} from '../../../theme/icons.generated';
import {useCopyEventMutation} from '../api';

export function useCopyEvent() {
  const {t} = useTranslation('eventEditor');
  const navigation = useNavigation();
  const showToast = useToast();
  const runGuardedAction = useGuardedAction();
  const [createCopy, {isLoading: isCopying}] = useCopyEventMutation();
  // A retry reuses the id of the failed attempt, which may have reached the server.
  const [pendingCopyIds] = useState(() => new Map<string, string>());

  /** Copies an event into a new draft and opens it. Resolves to whether it succeeded. */
  function copyEvent({id}: {id: string}): Promise<boolean> {
    const copyId = pendingCopyIds.get(id) ?? generateUuid();
    pendingCopyIds.set(id, copyId);
    return runGuardedAction(async () => {
      const copy = await createCopy({id, copyId}).unwrap();
      pendingCopyIds.delete(id);
      showToast({message: t('copy.done'), icon: mdiContentCopy});
      navigation.dispatch(StackActions.push('EditEvent', {eventId: copy.id}));
    });
  }

  return {copyEvent, isCopying};
}
