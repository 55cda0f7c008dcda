import {useTranslation} from 'react-i18next';
import type {EventLevel, EventType} from '../../../api/schema';
import {ChoiceField} from '../../../forms/ChoiceField';
import {StylesField} from '../../catalog/StylesField';

const EVENT_TYPES: EventType[] = ['class', 'workshop', 'social', 'festival', 'performance'];
const EVENT_LEVELS: EventLevel[] = ['all', 'beginner', 'intermediate', 'advanced'];

/** Edits `type`, `styles` and `level` of the enclosing FormProvider. */
export function CategoryFields() {
  const {t} = useTranslation(['eventEditor', 'common']);
  return (
    <>
      <ChoiceField
        name="type"
        label={t('basics.type')}
        options={EVENT_TYPES}
        getOptionLabel={type => t(`common:eventType.${type}`)}
      />
      <StylesField />
      <ChoiceField
        name="level"
        label={t('basics.level')}
        options={EVENT_LEVELS}
        getOptionLabel={level => t(`common:level.${level}`)}
      />
    </>
  );
}
