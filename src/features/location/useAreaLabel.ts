import {useTranslation} from 'react-i18next';
import {useFormatters} from '../../i18n/formatters';
import type {SearchArea} from './searchArea';

/** `Ljubljana · 50 km`, `Near me · 5 km` or `Anywhere` */
export function useAreaLabel({origin, radiusKm}: SearchArea): string {
  const {t} = useTranslation('location');
  const {formatDistance} = useFormatters();

  if (!origin) {
    return t('anywhere');
  }
  return `${origin.kind === 'city' ? origin.name : t('nearMe')} · ${formatDistance(radiusKm)}`;
}
