import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {rootReducer, type AppThunk} from '../../state/rootReducer';
import {readCachedValue, writeCachedValue} from '../../utils/cache';
import {createDeviceOrigin, DEFAULT_SEARCH_AREA, type SearchArea} from './searchArea';

const AREA_CACHE_KEY = 'searchArea';

const initialState = {area: DEFAULT_SEARCH_AREA, isRestored: false, isPermissionDenied: false};

declare module '../../state/rootReducer' {
  interface InjectedSlices {
    location: typeof initialState;
  }
}

const locationSlice = createSlice({
  name: 'location',
  initialState,
  reducers: {
    areaChanged(state, {payload: area}: PayloadAction<SearchArea>) {
      state.area = area;
      state.isRestored = true;
    },
    permissionChecked(state, {payload}: PayloadAction<{isDenied: boolean}>) {
      state.isPermissionDenied = payload.isDenied;
    },
  },
  selectors: {
    selectSavedArea: state => state.area,
    selectIsAreaRestored: state => state.isRestored,
    selectIsPermissionDenied: state => state.isPermissionDenied,
  },
}).injectInto(rootReducer);

const {areaChanged} = locationSlice.actions;
export const {permissionChecked} = locationSlice.actions;
export const {selectSavedArea, selectIsAreaRestored, selectIsPermissionDenied} =
  locationSlice.selectors;

export function saveArea(area: SearchArea): AppThunk {
  return async (dispatch, _getState, {cache}) => {
    dispatch(areaChanged(area));
    await writeCachedValue(cache, AREA_CACHE_KEY, area);
  };
}

/** Moves a "Near me" origin to the current position, or drops it if permission was revoked. */
function refreshDeviceOrigin(area: SearchArea): AppThunk {
  return async (dispatch, getState, {location}) => {
    if (area.origin?.kind !== 'device') {
      return;
    }
    const permission = await location.getPermission();
    if (permission === 'denied') {
      await dispatch(saveArea({...area, origin: null}));
    } else if (permission === 'granted') {
      const position = await location.getCurrentPosition();
      const isAreaUnchanged = selectSavedArea(getState()) === area;
      if (position.status === 'found' && isAreaUnchanged) {
        await dispatch(saveArea({...area, origin: createDeviceOrigin(position.coordinates)}));
      }
    }
  };
}

/** Reads the saved area from the device, unless that has already happened. */
export function restoreArea(): AppThunk {
  return async (dispatch, getState, {cache}) => {
    if (selectIsAreaRestored(getState())) {
      return;
    }
    const area = (await readCachedValue<SearchArea>(cache, AREA_CACHE_KEY)) ?? DEFAULT_SEARCH_AREA;
    // Another call, or the user, may have set the area during the read.
    if (!selectIsAreaRestored(getState())) {
      dispatch(areaChanged(area));
      void dispatch(refreshDeviceOrigin(area));
    }
  };
}
