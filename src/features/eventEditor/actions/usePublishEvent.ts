import {useTranslation} from 'react-i18next';
import {useToast} from '../../../components/useToast';
import {useGuardedAction, type GuardOptions} from '../../../hooks/useGuardedAction';
import {mdiCheck} from '../../../theme/icons.generated';
import {usePublishEventMutation} from '../api';

export function usePublishEvent() {
  const {t} = useTranslation('eventEditor');
  const showToast = useToast();
  const runGuardedAction = useGuardedAction();
  const [sendPublication, {isLoading: isPublishing}] = usePublishEventMutation();

  /** Publishes a draft with the rest of its series. Resolves to whether it succeeded. */
  function publishEvent({id}: {id: string}, options?: GuardOptions): Promise<boolean> {
    return runGuardedAction(async () => {
      const {seriesId} = await sendPublication(id).unwrap();
      showToast({message: t(seriesId ? 'publish.seriesDone' : 'publish.done'), icon: mdiCheck});
    }, options);
  }

  return {publishEvent, isPublishing};
}
