import {useTranslation} from 'react-i18next';
import {Chip} from '../../../components/Chip';
import {DateRangeChip} from '../../../components/DateRangeChip';
import {getRecentDays, PERIOD_PRESETS, type Period} from '../period';

export function PeriodChips({
  period,
  onChange,
}: {
  period: Period;
  onChange: (period: Period) => void;
}) {
  const {t} = useTranslation('statistics');
  return (
    <>
      {PERIOD_PRESETS.map(preset => (
        <Chip
          key={preset}
          role="radio"
          label={t(`period.${preset}`)}
          isSelected={period === preset}
          onPress={() => onChange(preset)}
        />
      ))}
      <DateRangeChip
        value={typeof period === 'string' ? undefined : period}
        initialRange={getRecentDays(28)}
        onChange={onChange}
      />
    </>
  );
}
