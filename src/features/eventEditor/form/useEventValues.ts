import {useWatch} from 'react-hook-form';
import type {EventValues} from './eventValues';

/** Returns the values of the enclosing form, and renders again whenever one changes. */
export function useEventValues(): EventValues {
  return useWatch({compute: (values: EventValues) => values});
}
