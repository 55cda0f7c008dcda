import {act} from '@testing-library/react-native';

/** Every test starts at this time, a Saturday evening in Ljubljana, with fake timers. */
export const TEST_NOW = '2027-01-09T18:04:00+01:00';

/** Advances the fake clock, running due timers and the promises that they resolve. */
export async function advanceClock(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}
