import {useEffect, useEffectEvent, useState} from 'react';
import {useServices} from '../../services/ServicesProvider';
import type {LocationService} from '../../services/types';
import {createDeviceOrigin, type SearchOrigin} from '../location/searchArea';

async function findOriginWithoutPrompt(location: LocationService): Promise<SearchOrigin | null> {
  if ((await location.getPermission()) !== 'granted') {
    return null;
  }
  const position = await location.getCurrentPosition();
  return position.status === 'found' ? createDeviceOrigin(position.coordinates) : null;
}

/**
 * Holds the position behind "Near me". When a link or a reload requires one that is not held, it
 * reads the position again, and calls `onUnavailable` if that would need a prompt or fails.
 */
export function useDeviceOrigin(isRequired: boolean, onUnavailable: () => void) {
  const {location} = useServices();
  const [deviceOrigin, setDeviceOrigin] = useState<SearchOrigin | null>(null);
  const isLocating = isRequired && !deviceOrigin;

  const finishLocating = useEffectEvent((origin: SearchOrigin | null) => {
    if (origin) {
      setDeviceOrigin(origin);
    } else if (isLocating) {
      onUnavailable();
    }
  });

  useEffect(() => {
    if (isLocating) {
      void findOriginWithoutPrompt(location).then(origin => finishLocating(origin));
    }
  }, [isLocating, location]);

  return {deviceOrigin, setDeviceOrigin, isLocating};
}
