import {
  combineSlices,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit';
import {baseApi} from '../api/baseApi';
import type {Services} from '../services/types';
import {connectivitySlice} from './connectivitySlice';
import {sessionSlice} from './sessionSlice';

/** A feature adds a slice with `createSlice(…).injectInto(rootReducer)` and reads its `selectors`. */
export const rootReducer = combineSlices(baseApi, sessionSlice, connectivitySlice);

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
