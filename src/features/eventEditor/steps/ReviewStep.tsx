import {useTranslation} from 'react-i18next';
import type {Recurrence} from '../../../api/schema';
import {Banner} from '../../../components/Banner';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {
  mdiAlertOutline,
  mdiCalendarBlankOutline,
  mdiMapMarkerOutline,
  mdiTextBoxOutline,
  mdiTicketConfirmationOutline,
} from '../../../theme/icons.generated';
import {isBeforeToday} from '../form/schedule';
import type {Step} from '../form/stepFields';
import {useEventValues} from '../form/useEventValues';
import {useStepSummaries} from './useStepSummaries';

const SECTIONS = [
  {step: 'basics', icon: mdiTextBoxOutline},
  {step: 'where', icon: mdiMapMarkerOutline},
  {step: 'when', icon: mdiCalendarBlankOutline},
  {step: 'registration', icon: mdiTicketConfirmationOutline},
] as const;

interface Props {
  isDraft: boolean;
  publishedRecurrence?: Recurrence;
  onOpenStep: (step: Step) => void;
}

export function ReviewStep({isDraft, publishedRecurrence, onOpenStep}: Props) {
  const {t} = useTranslation(['eventEditor', 'common']);
  const values = useEventValues();
  const summaries = useStepSummaries(values, publishedRecurrence);

  return (
    <>
      {isDraft && isBeforeToday(values.startAt) && (
        <Banner
          tone="warning"
          icon={mdiAlertOutline}
          message={t('review.pastStart')}
          action={{label: t('common:change'), onPress: () => onOpenStep('when')}}
        />
      )}
      <ListGroup>
        {SECTIONS.map(({step, icon}) => (
          <ListRow
            key={step}
            icon={icon}
            iconTone="accent"
            title={t(`steps.${step}`)}
            subtitle={summaries[step]}
            hasChevron
            onPress={() => onOpenStep(step)}
          />
        ))}
      </ListGroup>
    </>
  );
}
