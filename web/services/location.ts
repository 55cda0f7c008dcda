import type {LocationService} from '../../src/services/types';

export const location: LocationService = {
  async getPermission() {
    const {state} = await navigator.permissions.query({name: 'geolocation'});
    return state === 'prompt' ? 'undetermined' : state;
  },

  getCurrentPosition: () =>
    new Promise(resolve => {
      navigator.geolocation.getCurrentPosition(
        ({coords}) =>
          resolve({status: 'found', coordinates: {lat: coords.latitude, lng: coords.longitude}}),
        error =>
          resolve({status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable'}),
        {timeout: 15_000, maximumAge: 60_000},
      );
    }),
};
