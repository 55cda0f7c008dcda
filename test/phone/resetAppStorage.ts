import {cache} from '../../src/services/native/cache';
import {createFakeCache} from '../fakes/storage';

/** Gives the native services the empty storage of a new installation. */
export function resetAppStorage() {
  Object.assign(cache, createFakeCache());
}
