import {useTranslation} from 'react-i18next';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {RetryBanner} from '../../../components/RetryBanner';
import {SectionHeader} from '../../../components/SectionHeader';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';
import {useExternalLinks} from '../../../hooks/useExternalLinks';
import {mdiEmailOutline} from '../../../theme/icons.generated';
import {radius} from '../../../theme/tokens';
import {useGetOperatorQuery} from '../api';

export function OperatorContact() {
  const {t} = useTranslation('legal');

  return (
    <>
      <SectionHeader variant="overline" title={t('operator.title')} />
      <OperatorRow />
    </>
  );
}

function OperatorRow() {
  const {t} = useTranslation('legal');
  const {openUrl} = useExternalLinks();
  const {data: operator, isError, refetch} = useGetOperatorQuery();

  if (operator) {
    return (
      <ListGroup>
        <ListRow
          role="link"
          icon={mdiEmailOutline}
          title={operator.name}
          subtitle={operator.contactEmail}
          hasChevron
          onPress={() => openUrl(`mailto:${operator.contactEmail}`)}
        />
      </ListGroup>
    );
  }
  if (isError) {
    return <RetryBanner message={t('operator.failed')} onRetry={refetch} />;
  }
  return (
    <SkeletonGroup>
      <Skeleton height={64} borderRadius={radius.card} />
    </SkeletonGroup>
  );
}
