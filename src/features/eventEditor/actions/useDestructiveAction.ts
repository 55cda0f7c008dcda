import {useTranslation} from 'react-i18next';
import type {SeriesScope} from '../../../api/schema';
import {useToast} from '../../../components/useToast';
import {useEnsureOnline} from '../../../hooks/useEnsureOnline';
import {useGuardedAction} from '../../../hooks/useGuardedAction';
import {mdiCheck} from '../../../theme/icons.generated';
import {useScopePrompt, type EventSummary} from './useScopePrompt';

export function useDestructiveAction(
  action: 'cancel' | 'deleteDraft' | 'unlistTeacher',
  sendRequest: (eventId: string, scope: SeriesScope) => Promise<unknown>,
) {
  const {t} = useTranslation('eventEditor');
  const showToast = useToast();
  const ensureOnline = useEnsureOnline();
  const runGuardedAction = useGuardedAction();
  const {requestScope, scopeSheet} = useScopePrompt();

  async function runAction(event: EventSummary): Promise<boolean> {
    if (!ensureOnline()) {
      return false;
    }
    const scope = await requestScope({
      event,
      title: t(`${action}.title`),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      cancelLabel: t(`${action}.keep`),
      isDestructive: true,
      showsAudience: action === 'cancel',
    });
    if (!scope) {
      return false;
    }
    return runGuardedAction(async () => {
      await sendRequest(event.id, scope);
      showToast({message: t(`${action}.done`), icon: mdiCheck});
    });
  }

  return {runAction, scopeSheet};
}
