import {useTranslation} from 'react-i18next';
import {API_BASE_PATH, resolveServerUrl} from '../api/urls';
import {useToast} from '../components/useToast';
import {useServices} from '../services/ServicesProvider';
import type {MapTarget} from '../services/types';
import {mdiAlertCircleOutline, mdiLinkVariant} from '../theme/icons.generated';
import {useErrorToast} from './useErrorToast';

/** Returns the actions that leave the app. Each shows a toast when the device cannot perform it. */
export function useExternalLinks() {
  const {t} = useTranslation(['common', 'errors']);
  const {links, sharing, serverUrl} = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();

  function showLinkFailure() {
    showToast({message: t('errors:cannotOpenLink'), icon: mdiAlertCircleOutline});
  }

  async function sharePublicLink(title: string, path: string) {
    const url = resolveServerUrl(serverUrl, path);
    const result = await sharing.shareLink({title, url}).catch(showErrorToast);
    if (result === 'copied') {
      showToast({message: t('linkCopied'), icon: mdiLinkVariant});
    }
  }

  return {
    sharePublicLink,
    openUrl: (url: string) => links.openUrl(url).catch(showLinkFailure),
    openMap: (target: MapTarget) => links.openMap(target).catch(showLinkFailure),
    downloadApiFile: (path: string) =>
      links.downloadUrl(resolveServerUrl(serverUrl, API_BASE_PATH + path)).catch(showLinkFailure),
  };
}
