import type {Sharing} from '../../src/services/types';

export const sharing: Sharing = {
  async shareLink({title, url}) {
    try {
      await navigator.share({title, text: title, url});
      return 'shared';
    } catch (error) {
      if (error instanceof DOMException && error.name === 'AbortError') {
        return 'dismissed';
      }
      // Many desktop browsers lack navigator.share or reject the call.
      await navigator.clipboard.writeText(url);
      return 'copied';
    }
  },
};
