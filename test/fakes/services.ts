import {AxiosError} from 'axios';
import type {Services} from '../../src/services/types';
import {ljubljanaCoordinates} from '../builders';
import {createFakeApi} from './api';
import {createFakeConnectivity} from './connectivity';
import {FakeDateField} from './DateField';
import {createFakeNotifier, createFakePushGateway} from './notifications';
import {createFakeSocket} from './socket';
import {createFakeCache, createFakeTokenStore} from './storage';

/** The device functions are `jest.fn`s, so a test can read their calls and replace their results. */
export function createFakeServices(api = createFakeApi()) {
  const connectivity = createFakeConnectivity();
  return {
    serverUrl: 'https://korak.test',
    httpAdapter: config =>
      connectivity.isOnline()
        ? api.adapter(config)
        : Promise.reject(new AxiosError('Network Error', AxiosError.ERR_NETWORK)),
    tokenStore: createFakeTokenStore(),
    cache: createFakeCache(),
    connectivity,
    deviceLanguage: {getLanguageTags: () => ['en-GB']},
    location: {
      getPermission: jest.fn().mockResolvedValue('undetermined'),
      getCurrentPosition: jest
        .fn()
        .mockResolvedValue({status: 'found', coordinates: ljubljanaCoordinates}),
    },
    sharing: {shareLink: jest.fn().mockResolvedValue('shared')},
    links: {
      openUrl: jest.fn().mockResolvedValue(undefined),
      openMap: jest.fn().mockResolvedValue(undefined),
      downloadUrl: jest.fn().mockResolvedValue(undefined),
    },
    photoPicker: {
      pickPhoto: jest.fn().mockResolvedValue({
        name: 'photo.jpg',
        byteCount: 200_000,
        contentType: 'multipart/form-data',
        body: {uri: 'file:///photo.jpg'},
        previewUri: 'file:///photo.jpg',
      }),
    },
    filePicker: {
      pickCalendar: jest.fn().mockResolvedValue({
        name: 'classes.ics',
        byteCount: 2_000,
        contentType: 'text/calendar',
        body: {uri: 'file:///classes.ics'},
      }),
    },
    socket: createFakeSocket(),
    pushGateway: createFakePushGateway(),
    notifier: createFakeNotifier(),
    DateField: FakeDateField,
  } satisfies Services;
}
