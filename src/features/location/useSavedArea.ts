import {useEffect} from 'react';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {restoreArea, saveArea, selectIsAreaRestored, selectSavedArea} from './locationSlice';
import type {SearchArea} from './searchArea';

/** Returns the area that the user chose on this device. It is the default until `isRestored`. */
export function useSavedArea() {
  const dispatch = useAppDispatch();
  const area = useAppSelector(selectSavedArea);
  const isRestored = useAppSelector(selectIsAreaRestored);

  useEffect(() => {
    void dispatch(restoreArea());
  }, [dispatch]);

  return {area, isRestored, setArea: (nextArea: SearchArea) => dispatch(saveArea(nextArea))};
}
