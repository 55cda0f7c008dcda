import {useDeleteEventMutation} from '../api';
import {useDestructiveAction} from './useDestructiveAction';

/** `deleteDraft` asks first and resolves to whether it succeeded. Render `deleteSheet`. */
export function useDeleteDraft() {
  const [sendDeletion, {isLoading: isDeleting}] = useDeleteEventMutation();
  const {runAction, scopeSheet} = useDestructiveAction('deleteDraft', (id, scope) =>
    sendDeletion({id, scope}).unwrap(),
  );
  return {deleteDraft: runAction, isDeleting, deleteSheet: scopeSheet};
}
