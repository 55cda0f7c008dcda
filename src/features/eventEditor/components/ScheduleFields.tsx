import {useRef} from 'react';
import {useController, useFormContext, type UseControllerReturn} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormField} from '../../../components/FormField';
import {useServices} from '../../../services/ServicesProvider';
import {MINUTES_PER_DAY} from '../../../utils/wallClock';
import type {EventValues} from '../form/eventValues';
import {
  getDurationMinutes,
  getEndAtTime,
  isCompleteTime,
  moveWithStart,
  splitTime,
} from '../form/schedule';
import {FieldRow} from './FieldRow';

export function ScheduleFields() {
  const {t} = useTranslation('eventEditor');
  const form = useFormContext<EventValues>();
  const startController = useController<EventValues, TimeField>({name: 'startAt'});
  const endController = useController<EventValues, TimeField>({name: 'endAt'});
  const {value: startAt, onChange: setStartAt} = startController.field;
  const {value: endAt, onChange: setEndAt} = endController.field;
  const start = splitTime(startAt);
  const end = splitTime(endAt);
  const minuteCount = getDurationMinutes(startAt, endAt) ?? 0;
  const isOvernight = end.date > start.date && minuteCount > 0 && minuteCount < MINUTES_PER_DAY;

  // A browser reports every keystroke, so these two must survive the intermediate values.
  const lastCompleteStartRef = useRef(startAt);
  const hasOwnEndDateRef = useRef(minuteCount >= MINUTES_PER_DAY);

  function changeStart(newStart: string) {
    setStartAt(newStart);
    if (isCompleteTime(newStart)) {
      const oldStart = lastCompleteStartRef.current;
      lastCompleteStartRef.current = newStart;
      form.setValue(
        'regClosesAt',
        moveWithStart(form.getValues('regClosesAt'), oldStart, newStart),
      );
      setEndAt(moveWithStart(endAt, oldStart, newStart));
      void form.trigger('recurrence.until');
    }
  }

  function changeEndDate(date: string) {
    hasOwnEndDateRef.current = date !== start.date;
    setEndAt(`${date}T${end.timeOfDay}`);
  }

  function changeEndTime(timeOfDay: string) {
    const keepsDate = hasOwnEndDateRef.current || !isCompleteTime(startAt);
    setEndAt(keepsDate ? `${end.date}T${timeOfDay}` : getEndAtTime(startAt, timeOfDay));
  }

  return (
    <>
      <DateTimeRow
        controller={startController}
        onChangeDate={date => changeStart(`${date}T${start.timeOfDay}`)}
        onChangeTime={timeOfDay => changeStart(`${start.date}T${timeOfDay}`)}
      />
      <DateTimeRow
        controller={endController}
        hint={isOvernight ? t('when.endsNextDay') : undefined}
        onChangeDate={changeEndDate}
        onChangeTime={changeEndTime}
      />
    </>
  );
}

type TimeField = 'startAt' | 'endAt';

interface RowProps {
  controller: UseControllerReturn<EventValues, TimeField>;
  hint?: string;
  onChangeDate: (date: string) => void;
  onChangeTime: (timeOfDay: string) => void;
}

function DateTimeRow({
  controller: {field, fieldState},
  hint,
  onChangeDate,
  onChangeTime,
}: RowProps) {
  const {t} = useTranslation('eventEditor');
  const {DateField} = useServices();
  const {date, timeOfDay} = splitTime(field.value);
  return (
    <FormField hint={hint} error={fieldState.error?.message}>
      <FieldRow minWidths={[164, 144]}>
        <DateField
          ref={field.ref}
          mode="date"
          label={t(`when.${field.name}.date`)}
          value={date}
          onChange={onChangeDate}
        />
        <DateField
          mode="time"
          label={t(`when.${field.name}.time`)}
          value={timeOfDay}
          onChange={onChangeTime}
        />
      </FieldRow>
    </FormField>
  );
}
