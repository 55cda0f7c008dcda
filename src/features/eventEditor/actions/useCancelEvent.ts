import {useCancelEventMutation} from '../api';
import {useDestructiveAction} from './useDestructiveAction';

/** `cancelEvent` asks first and resolves to whether it succeeded. Render `cancelSheet`. */
export function useCancelEvent() {
  const [sendCancellation, {isLoading: isCancelling}] = useCancelEventMutation();
  const {runAction, scopeSheet} = useDestructiveAction('cancel', (id, scope) =>
    sendCancellation({id, scope}).unwrap(),
  );
  return {cancelEvent: runAction, isCancelling, cancelSheet: scopeSheet};
}
