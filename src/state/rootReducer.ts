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

/**
 * A feature adds a slice with `createSlice(…).injectInto(rootReducer)`, and its state type by
 * augmenting this interface:
 *
 * @example
 * declare module '../../state/rootReducer' {
 *   interface InjectedSlices {
 *     location: LocationState;
 *   }
 * }
 */
export interface InjectedSlices {}

export const rootReducer = combineSlices(
  baseApi,
  sessionSlice,
  connectivitySlice,
).withLazyLoadedSlices<InjectedSlices>();

export type RootState = ReturnType<typeof rootReducer>;
export type AppDispatch = ThunkDispatch<RootState, Services, UnknownAction>;
export type AppThunk<Result = Promise<void>> = ThunkAction<
  Result,
  RootState,
  Services,
  UnknownAction
>;
