import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {LocalDate} from '../api/schema';
import {useFormatters} from '../i18n/formatters';
import {useServices} from '../services/ServicesProvider';
import {mdiCalendarRangeOutline} from '../theme/icons.generated';
import {Button} from './Button';
import {Chip} from './Chip';
import {ModalSheet} from './ModalSheet';

/** Both ends are inclusive. */
export type DateRange = {startDate: LocalDate; endDate: LocalDate};

interface FormProps {
  /** What the fields show when the sheet opens without a `value`. */
  initialRange: DateRange;
  minimumDate?: LocalDate;
  /** Called only with two dates in order. */
  onChange: (range: DateRange) => void;
}

function DateRangeForm({initialRange, minimumDate, onChange}: FormProps) {
  const {t} = useTranslation(['components', 'common']);
  const {DateField} = useServices();
  const [startDate, setStartDate] = useState(initialRange.startDate);
  const [endDate, setEndDate] = useState(initialRange.endDate);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const orderError = endDate < startDate ? t('dateRange.reversed') : undefined;
  const startError = startDate ? undefined : t('dateRange.missing');
  const endError = endDate ? orderError : t('dateRange.missing');

  function submitRange() {
    setIsSubmitted(true);
    if (!startError && !endError) {
      onChange({startDate, endDate});
    }
  }

  return (
    <>
      <DateField
        mode="date"
        label={t('dateRange.start')}
        value={startDate}
        minimumDate={minimumDate}
        error={isSubmitted ? startError : undefined}
        onChange={setStartDate}
      />
      <DateField
        mode="date"
        label={t('dateRange.end')}
        value={endDate}
        minimumDate={startDate || minimumDate}
        error={isSubmitted ? endError : undefined}
        onChange={setEndDate}
      />
      <Button label={t('common:apply')} onPress={submitRange} />
    </>
  );
}

/** A chip that shows `value`, or else "Pick dates", and opens a sheet to choose a range. */
export function DateRangeChip({value, ...formProps}: FormProps & {value?: DateRange}) {
  const {t} = useTranslation('components');
  const {formatDateRange} = useFormatters();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function applyRange(range: DateRange) {
    setIsSheetOpen(false);
    formProps.onChange(range);
  }

  return (
    <>
      <Chip
        role="button"
        icon={mdiCalendarRangeOutline}
        label={value ? formatDateRange(value.startDate, value.endDate) : t('dateRange.pick')}
        isSelected={value !== undefined}
        onPress={() => setIsSheetOpen(true)}
      />
      <ModalSheet
        title={t('dateRange.pick')}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <DateRangeForm
          initialRange={value ?? formProps.initialRange}
          minimumDate={formProps.minimumDate}
          onChange={applyRange}
        />
      </ModalSheet>
    </>
  );
}
