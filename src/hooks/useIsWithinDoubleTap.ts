import {useEffect, useState} from 'react';

const DOUBLE_TAP_INTERVAL_MS = 400;

/**
 * Returns true for a moment after the caller mounts or `contentKey` changes. A control that appears
 * under the user's finger stays disabled meanwhile, so that a double tap does not also press it.
 */
export function useIsWithinDoubleTap(contentKey = ''): boolean {
  const [settledKey, setSettledKey] = useState<string>();

  useEffect(() => {
    const timer = setTimeout(() => setSettledKey(contentKey), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timer);
  }, [contentKey]);

  return settledKey !== contentKey;
}
