import axios from 'axios';
import {useCreateDownloadLinkMutation} from '../api/downloadApi';
import {resolveServerUrl} from '../api/urls';
import {useServices} from '../services/ServicesProvider';
import {useGuardedAction} from './useGuardedAction';

/**
 * Downloads a file that needs the session. The browser that saves it cannot send the bearer token,
 * so the server signs a link first. Like any guarded action, `downloadFile` never rejects.
 *
 * @example
 * downloadFile('/statistics.csv', {startDate, endDate});
 */
export function useDownload() {
  const {links, serverUrl} = useServices();
  const runGuardedAction = useGuardedAction();
  const [createDownloadLink, {isLoading}] = useCreateDownloadLinkMutation();

  function downloadFile(path: string, params?: object): Promise<boolean> {
    return runGuardedAction(async () => {
      const {url} = await createDownloadLink({path: axios.getUri({url: path, params})}).unwrap();
      await links.downloadUrl(resolveServerUrl(serverUrl, url));
    });
  }

  return {downloadFile, isDownloading: isLoading};
}
