import {createServerSocket} from '../../src/services/serverSocket';
import {createSocketPushGateway} from '../../src/services/socketPushGateway';
import type {Services} from '../../src/services/types';
import {cache} from './cache';
import {connectivity} from './connectivity';
import {DateField} from './DateField';
import {filePicker} from './filePicker';
import {links} from './links';
import {location} from './location';
import {createNotifier} from './notifier';
import {photoPicker} from './photoPicker';
import {preventUnload} from './preventUnload';
import {sharing} from './sharing';
import {tokenStore} from './tokenStore';

export function createWebServices(): Services {
  const serverUrl = window.location.origin;
  const socket = createServerSocket(serverUrl);
  const notifier = createNotifier();
  return {
    serverUrl,
    httpAdapter: 'xhr',
    tokenStore,
    cache,
    connectivity,
    deviceLanguage: {getLanguageTags: () => navigator.languages},
    location,
    sharing,
    links,
    photoPicker,
    filePicker,
    socket,
    pushGateway: createSocketPushGateway({socket, notifier, cache}),
    notifier,
    DateField,
    preventUnload,
  };
}
