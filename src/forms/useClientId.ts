import {useRef, useState} from 'react';
import {v4 as generateUuid} from 'uuid';

/**
 * The id under which a form creates its record, so that a retry creates nothing twice. The server
 * answers a repeated id with the first stored result: when `recordAttempt` reports that the input
 * differs from an earlier attempt, follow the creation with an update.
 */
export function useClientId() {
  const [clientId] = useState(() => generateUuid());
  const attemptedInputsRef = useRef(new Set<string>());

  function recordAttempt(input: object) {
    attemptedInputsRef.current.add(JSON.stringify(input));
    return {hasInputChanged: attemptedInputsRef.current.size > 1};
  }

  return {clientId, recordAttempt};
}
