import {useConfirm, type ConfirmOptions} from '../components/useConfirm';
import {useEnsureOnline} from './useEnsureOnline';

/** Returns `confirm` for a write. Offline, it shows the toast and resolves to false without asking. */
export function useConfirmWrite() {
  const confirm = useConfirm();
  const ensureOnline = useEnsureOnline();

  return async function confirmWrite(options: ConfirmOptions): Promise<boolean> {
    return ensureOnline() && confirm(options);
  };
}
