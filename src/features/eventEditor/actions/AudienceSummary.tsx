import {useTranslation} from 'react-i18next';
import type {SeriesScope} from '../../../api/schema';
import {Banner} from '../../../components/Banner';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';
import {mdiBellOffOutline, mdiBellRingOutline} from '../../../theme/icons.generated';
import {radius} from '../../../theme/tokens';
import {joinFacts} from '../../../utils/text';
import {useGetAudienceQuery} from '../api';

export function AudienceSummary({eventId, scope}: {eventId: string; scope: SeriesScope}) {
  const {t} = useTranslation('eventEditor');
  const {currentData: audience, isError} = useGetAudienceQuery({id: eventId, scope});

  if (!audience) {
    return isError ? (
      <Banner icon={mdiBellRingOutline} message={t('audience.unknown')} />
    ) : (
      <SkeletonGroup>
        <Skeleton height={56} borderRadius={radius.input} />
      </SkeletonGroup>
    );
  }
  if (audience.recipientCount === 0) {
    return (
      <Banner
        tone="secondary"
        icon={mdiBellOffOutline}
        title={t('audience.nobody')}
        message={t('audience.nobodyHint')}
      />
    );
  }
  const counts = [
    t('audience.registered', {count: audience.registeredCount}),
    t('audience.following', {count: audience.followerCount}),
    audience.occurrenceCount > 1 && t('dateCount', {count: audience.occurrenceCount}),
  ];
  return (
    <Banner
      icon={mdiBellRingOutline}
      title={t('audience.recipients', {count: audience.recipientCount})}
      message={joinFacts(counts)}
    />
  );
}
