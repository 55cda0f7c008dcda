import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import type {ProfileCard} from '../../../api/schema';
import {DateRangeChip} from '../../../components/DateRangeChip';
import {SelectField} from '../../../components/SelectField';
import {mdiAccountSearchOutline} from '../../../theme/icons.generated';
import {addLocalDays, getToday} from '../../../utils/wallClock';
import {TeacherPicker} from '../../profiles/components/TeacherPicker';
import {DATE_PRESETS, EVENT_TYPES, LEVELS, type SearchFilters} from '../searchFilters';
import {MAX_TEACHER_COUNT} from '../searchParams';
import {ChipField} from './ChipField';

interface Props {
  filters: SearchFilters;
  /** The teachers of `filters.teacherIds`. */
  teachers: ProfileCard[];
  onChange: (change: Partial<SearchFilters>) => void;
}

/** The filters that only events have. */
export function EventFilterFields({filters, teachers, onChange}: Props) {
  const {t} = useTranslation(['search', 'common']);
  const [isTeacherPickerOpen, setIsTeacherPickerOpen] = useState(false);
  const today = getToday();

  return (
    <>
      <ChipField
        label={t('field.date')}
        options={DATE_PRESETS}
        getLabel={preset => t(`date.${preset}`)}
        value={DATE_PRESETS.filter(preset => preset === filters.date)}
        onChange={presets => onChange({date: presets.at(-1)})}
      >
        <DateRangeChip
          value={typeof filters.date === 'object' ? filters.date : undefined}
          initialRange={{startDate: today, endDate: addLocalDays(today, 7)}}
          minimumDate={today}
          onChange={date => onChange({date})}
        />
      </ChipField>
      <ChipField
        label={t('field.type')}
        options={EVENT_TYPES}
        getLabel={type => t(`common:eventType.${type}`)}
        value={filters.types}
        onChange={types => onChange({types})}
      />
      <ChipField
        label={t('field.level')}
        options={LEVELS}
        getLabel={level => t(`common:level.${level}`)}
        value={filters.levels}
        onChange={levels => onChange({levels})}
      />
      <SelectField
        label={t('field.teacher')}
        icon={mdiAccountSearchOutline}
        placeholder={t('anyTeacher')}
        value={teachers.map(({name}) => name).join(', ')}
        onPress={() => setIsTeacherPickerOpen(true)}
      />
      <TeacherPicker
        isOpen={isTeacherPickerOpen}
        onClose={() => setIsTeacherPickerOpen(false)}
        origin={filters.area.origin}
        value={teachers}
        maxCount={MAX_TEACHER_COUNT}
        onChange={selection => onChange({teacherIds: selection.map(({id}) => id)})}
      />
    </>
  );
}
