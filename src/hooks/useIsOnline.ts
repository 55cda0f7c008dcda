import {selectIsOnline} from '../state/connectivitySlice';
import {useAppSelector} from '../state/hooks';

export function useIsOnline(): boolean {
  return useAppSelector(selectIsOnline);
}
