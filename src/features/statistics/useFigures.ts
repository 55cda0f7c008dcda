import {useTranslation} from 'react-i18next';
import type {StatisticsTotal} from '../../api/schema';
import {useFormatters} from '../../i18n/formatters';
import {
  mdiCheck,
  mdiEyeOutline,
  mdiGauge,
  mdiStarOutline,
  mdiTimerSand,
} from '../../theme/icons.generated';

export interface Figure {
  icon: string;
  label: string;
  text: string;
  /** The label and the value, for a screen reader. */
  description: string;
}

/** Returns the five figures of one event or of the total, ready to show. */
export function useFigures(values: StatisticsTotal): Record<keyof StatisticsTotal, Figure> {
  const {t} = useTranslation('statistics');
  const {formatNumber, formatPercent} = useFormatters();

  function buildFigure(
    name: keyof StatisticsTotal,
    icon: string,
    formatValue = formatNumber,
  ): Figure {
    const value = values[name];
    const label = t(`column.${name}`);
    const text = value === undefined ? '—' : formatValue(value);
    return {icon, label, text, description: `${label}: ${text}`};
  }

  return {
    viewCount: buildFigure('viewCount', mdiEyeOutline),
    followCount: buildFigure('followCount', mdiStarOutline),
    registrationCount: buildFigure('registrationCount', mdiCheck),
    waitlistCount: buildFigure('waitlistCount', mdiTimerSand),
    fillRate: buildFigure('fillRate', mdiGauge, formatPercent),
  };
}
