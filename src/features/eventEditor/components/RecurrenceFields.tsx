import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {LocalDate} from '../../../api/schema';
import {Chip} from '../../../components/Chip';
import {ChipRow} from '../../../components/ChipRow';
import {FormField} from '../../../components/FormField';
import {SegmentedControl} from '../../../components/SegmentedControl';
import {getLocalDate} from '../../../utils/wallClock';
import type {EventValues} from '../form/eventValues';
import {
  getOccurrenceDate,
  getWeekOfMonth,
  isGeneratedRule,
  previewSeries,
  type RecurrenceValues,
} from '../form/recurrence';
import {isCompleteTime} from '../form/schedule';
import {useEventValues} from '../form/useEventValues';
import {useRecurrenceLabels} from '../useRecurrenceLabels';
import {FormDateField} from './FormDateField';
import {SeriesDates} from './SeriesDates';

type Rule = RecurrenceValues['rule'];

const RULES = ['never', 'weekly', 'biweekly', 'monthly'] as const;
const DEFAULT_OCCURRENCE_COUNT = 10;

export function RecurrenceFields() {
  const {t} = useTranslation('eventEditor');
  const {setValue, trigger} = useFormContext<EventValues>();
  const {startAt, recurrence} = useEventValues();
  const firstDate = isCompleteTime(startAt) ? getLocalDate(startAt) : undefined;

  function changeRecurrence(changes: Partial<RecurrenceValues>) {
    setValue('recurrence', {...recurrence, ...changes}, {shouldDirty: true});
    void trigger('recurrence.until');
  }

  function getDefaultUntil(rule: Rule): LocalDate {
    return firstDate && isGeneratedRule(rule)
      ? getOccurrenceDate(firstDate, {...recurrence, rule}, DEFAULT_OCCURRENCE_COUNT - 1)
      : '';
  }

  function changeRule(rule: Rule) {
    const isUntilChosen = !['', getDefaultUntil(recurrence.rule)].includes(recurrence.until);
    changeRecurrence({rule, until: isUntilChosen ? recurrence.until : getDefaultUntil(rule)});
  }

  return (
    <>
      <FormField
        label={t('recurrence.label')}
        hint={recurrence.rule === 'custom' ? t('recurrence.customHint') : undefined}
      >
        <SegmentedControl<Rule>
          label={t('recurrence.label')}
          options={RULES.map(value => ({value, label: t(`recurrence.rules.${value}`)}))}
          value={recurrence.rule}
          onChange={changeRule}
        />
        {recurrence.rule === 'monthly' && firstDate !== undefined && (
          <WeekChoice
            firstDate={firstDate}
            isLastWeekday={recurrence.isLastWeekday}
            onChange={isLastWeekday => changeRecurrence({isLastWeekday})}
          />
        )}
      </FormField>
      {isGeneratedRule(recurrence.rule) && (
        <>
          <FormDateField
            name="recurrence.until"
            mode="date"
            label={t('recurrence.until')}
            minimumDate={firstDate}
          />
          {firstDate !== undefined && (
            <SeriesDates
              preview={previewSeries(firstDate, recurrence)}
              onChange={changeRecurrence}
            />
          )}
        </>
      )}
    </>
  );
}

interface WeekChoiceProps {
  firstDate: LocalDate;
  isLastWeekday: boolean;
  onChange: (isLastWeekday: boolean) => void;
}

/** Has two options when `firstDate` is both the fourth and the last such weekday, and else one. */
function WeekChoice({firstDate, isLastWeekday, onChange}: WeekChoiceProps) {
  const {t} = useTranslation('eventEditor');
  const {formatWeekOfMonth} = useRecurrenceLabels();
  const weeks = new Set([getWeekOfMonth(firstDate, true), getWeekOfMonth(firstDate, false)]);
  return (
    <ChipRow role="radiogroup" aria-label={t('recurrence.rules.monthly')}>
      {[...weeks].map(week => (
        <Chip
          key={week}
          role="radio"
          label={formatWeekOfMonth(week, firstDate)}
          isSelected={week === getWeekOfMonth(firstDate, isLastWeekday)}
          onPress={() => onChange(week === 'last')}
        />
      ))}
    </ChipRow>
  );
}
