import {createServerSocket} from '../serverSocket';
import {createSocketPushGateway} from '../socketPushGateway';
import type {Services} from '../types';
import {cache} from './cache';
import {createConnectivity} from './connectivity';
import {DateField} from './DateField';
import {deviceLanguage} from './deviceLanguage';
import {filePicker} from './filePicker';
import {links} from './links';
import {location} from './location';
import {createNotifier} from './notifier';
import {photoPicker} from './photoPicker';
import {sharing} from './sharing';
import {tokenStore} from './tokenStore';

export function createNativeServices(serverUrl: string): Services {
  const socket = createServerSocket(serverUrl);
  const notifier = createNotifier();
  return {
    serverUrl,
    httpAdapter: 'xhr',
    tokenStore,
    cache,
    connectivity: createConnectivity(serverUrl),
    deviceLanguage,
    location,
    sharing,
    links,
    photoPicker,
    filePicker,
    socket,
    pushGateway: createSocketPushGateway({socket, notifier, cache}),
    notifier,
    DateField,
  };
}
