import {
  createContext,
  useContext,
  useRef,
  type PropsWithChildren,
  type ReactNode,
  type RefObject,
} from 'react';

/** What the sign-in screen shows about the action that waits for it. */
export type ActionSummary = {title: string; reason: string; artwork?: ReactNode};

type PendingAction = {summary?: ActionSummary; onSignInClosed: () => void};

// A pending action holds a function and an element, so it fits neither Redux nor route params.
const PendingActionContext = createContext<RefObject<PendingAction | null> | null>(null);

export function PendingActionProvider({children}: PropsWithChildren) {
  const pendingActionRef = useRef<PendingAction>(null);
  return <PendingActionContext value={pendingActionRef}>{children}</PendingActionContext>;
}

export function usePendingActionRef() {
  const pendingActionRef = useContext(PendingActionContext);
  if (!pendingActionRef) {
    throw new Error('usePendingActionRef requires a PendingActionProvider ancestor');
  }
  return pendingActionRef;
}
