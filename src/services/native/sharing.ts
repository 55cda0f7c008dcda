import {Platform, Share} from 'react-native';
import type {Sharing} from '../types';

export const sharing: Sharing = {
  async shareLink({title, url}) {
    // Android's share sheet ignores `url`.
    const content =
      Platform.OS === 'ios' ? {message: title, url} : {title, message: `${title}\n${url}`};
    const {action} = await Share.share(content, {subject: title});
    return action === Share.dismissedAction ? 'dismissed' : 'shared';
  },
};
