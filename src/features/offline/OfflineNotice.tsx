import {OfflineBar} from '../../components/OfflineBar';
import {useIsOnline} from '../../hooks/useIsOnline';

export function OfflineNotice() {
  return useIsOnline() ? null : <OfflineBar />;
}
