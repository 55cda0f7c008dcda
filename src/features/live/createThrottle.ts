/**
 * `requestRun` runs `action` at once. Further requests within `intervalMs` become one run at the
 * end of the interval, so the last request is never lost.
 */
export function createThrottle(action: () => void, intervalMs: number) {
  let timer: ReturnType<typeof setTimeout>;
  let state: 'idle' | 'waiting' | 'requested' = 'idle';

  function runAction() {
    state = 'waiting';
    timer = setTimeout(finishInterval, intervalMs);
    action();
  }

  function finishInterval() {
    if (state === 'requested') {
      runAction();
    } else {
      state = 'idle';
    }
  }

  function requestRun() {
    if (state === 'idle') {
      runAction();
    } else {
      state = 'requested';
    }
  }

  return {requestRun, cancel: () => clearTimeout(timer)};
}
