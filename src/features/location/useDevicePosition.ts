import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from '../../components/useToast';
import {useServices} from '../../services/ServicesProvider';
import type {PositionResult} from '../../services/types';
import {useAppDispatch, useAppSelector} from '../../state/hooks';
import {mdiMapMarkerOffOutline} from '../../theme/icons.generated';
import {permissionChecked, selectIsPermissionDenied} from './locationSlice';

/** Only `requestPosition` prompts for permission. It shows a toast when it finds no position. */
export function useDevicePosition() {
  const {t} = useTranslation('location');
  const {location} = useServices();
  const showToast = useToast();
  const dispatch = useAppDispatch();
  const isDenied = useAppSelector(selectIsPermissionDenied);
  const [isLocating, setIsLocating] = useState(false);

  useEffect(() => {
    void location
      .getPermission()
      .then(permission => dispatch(permissionChecked({isDenied: permission === 'denied'})));
  }, [dispatch, location]);

  async function requestPosition(): Promise<PositionResult> {
    setIsLocating(true);
    const position = await location.getCurrentPosition();
    setIsLocating(false);
    dispatch(permissionChecked({isDenied: position.status === 'denied'}));
    if (position.status !== 'found') {
      showToast({message: t(position.status), icon: mdiMapMarkerOffOutline});
    }
    return position;
  }

  return {isDenied, isLocating, requestPosition};
}
