import {useTranslation} from 'react-i18next';
import type {Recurrence} from '../../../api/schema';
import {Banner} from '../../../components/Banner';
import {mdiRepeat} from '../../../theme/icons.generated';
import {RecurrenceFields} from '../components/RecurrenceFields';
import {ScheduleFields} from '../components/ScheduleFields';
import {useRecurrenceLabels} from '../useRecurrenceLabels';

interface Props {
  isDraft: boolean;
  publishedRecurrence?: Recurrence;
}

export function WhenStep({isDraft, publishedRecurrence}: Props) {
  const {t} = useTranslation('eventEditor');
  const {formatRecurrence} = useRecurrenceLabels();
  return (
    <>
      <ScheduleFields />
      {isDraft && <RecurrenceFields />}
      {publishedRecurrence && (
        <Banner
          icon={mdiRepeat}
          title={formatRecurrence(publishedRecurrence)}
          message={t('recurrence.publishedHint')}
        />
      )}
    </>
  );
}
