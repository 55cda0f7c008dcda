import type {Services} from '../../src/services/types';
import {cache} from './cache';
import {connectivity} from './connectivity';
import {DateField} from './DateField';
import {filePicker} from './filePicker';
import {links} from './links';
import {location} from './location';
import {photoPicker} from './photoPicker';
import {preventUnload} from './preventUnload';
import {sharing} from './sharing';
import {tokenStore} from './tokenStore';

export function createWebServices(): Services {
  return {
    serverUrl: window.location.origin,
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
    DateField,
    preventUnload,
  };
}
