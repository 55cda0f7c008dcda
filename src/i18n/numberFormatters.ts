import type {Language} from '../api/schema';
import {locales} from './locales';

export function createNumberFormatters(language: Language) {
  const {languageTag, dateLocale} = locales[language];
  const decimalFormat = new Intl.NumberFormat(languageTag, {maximumFractionDigits: 1});
  const percentFormat = new Intl.NumberFormat(languageTag, {style: 'percent'});

  return {
    /** `12,345.5` */
    formatNumber: (value: number) => decimalFormat.format(value),
    /** `50%` for 50 */
    formatPercent: (percent: number) => percentFormat.format(percent / 100),
    /** `1.2 km` or `24 km` */
    formatDistance: (distanceKm: number) =>
      `${decimalFormat.format(distanceKm < 10 ? distanceKm : Math.round(distanceKm))}\u00a0km`,
    /** `2nd` */
    formatOrdinal: (position: number) => dateLocale.localize.ordinalNumber(position),
  };
}
