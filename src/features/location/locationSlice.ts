import {createSlice, type PayloadAction} from '@reduxjs/toolkit';
import {rootReducer, type AppThunk} from '../../state/rootReducer';
import {readCachedValue, writeCachedValue} from '../../utils/cache';
import {createDeviceOrigin, DEFAULT_SEARCH_AREA, type SearchArea} from './searchArea';

const AREA_CACHE_KEY = 'searchArea';

const locationSlice = createSlice({
  name: 'location',
  initialState: {area: DEFAULT_SEARCH_AREA, isRestored: false, isPermissionDenied: false},
  reducers: {
    areaChanged(state, {payload: area}: PayloadAction<SearchArea>) {
      state.area = area;
      state.isRestored = true;
    },
    permissionChecked(state, {payload}: PayloadAction<{isDenied: boolean}>) {
      state.isPermissionDenied = payload.isDenied;
    },
  },
}).injectInto(rootReducer);

const {areaChanged} = locationSlice.actions;
export const {permissionChecked} = locationSlice.actions;

// RootState does not list injected slices, so these take any root object.
export const selectSavedArea = (state: object) => locationSlice.selectSlice(state).area;
export const selectIsAreaRestored = (state: object) => locationSlice.selectSlice(state).isRestored;
export const selectIsPermissionDenied = (state: object) =>
  locationSlice.selectSlice(state).isPermissionDenied;

export function saveArea(area: SearchArea): AppThunk {
  return async (dispatch, _getState, {cache}) => {
    dispatch(areaChanged(area));
    await writeCachedValue(cache, AREA_CACHE_KEY, area);
  };
}

/** Moves a "Near me" origin to the current position, or drops it if permission was revoked. */
function refreshDeviceOrigin(area: SearchArea): AppThunk {
  return async (dispatch, getState, {location}) => {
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

export function restoreArea(): AppThunk {
  return async (dispatch, getState, {cache}) => {
    const area = (await readCachedValue<SearchArea>(cache, AREA_CACHE_KEY)) ?? DEFAULT_SEARCH_AREA;
    if (selectIsAreaRestored(getState())) {
      return;
    }
    dispatch(areaChanged(area));
    if (area.origin?.kind === 'device') {
      await dispatch(refreshDeviceOrigin(area));
    }
  };
}
