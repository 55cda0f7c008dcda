import {useTranslation} from 'react-i18next';
import {Banner} from '../../../components/Banner';
import {Button} from '../../../components/Button';
import {ListGroup} from '../../../components/ListGroup';
import {ListRow} from '../../../components/ListRow';
import {QueryErrorState} from '../../../components/QueryErrorState';
import {Skeleton, SkeletonGroup} from '../../../components/Skeleton';
import {useConfirm} from '../../../components/useConfirm';
import {useToast} from '../../../components/useToast';
import {useGuardedAction} from '../../../hooks/useGuardedAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {mdiCalendarCheckOutline, mdiLockOutline, mdiSync} from '../../../theme/icons.generated';
import {radius, sizes} from '../../../theme/tokens';
import {
  useCreateCalendarSubscriptionMutation,
  useDeleteCalendarSubscriptionMutation,
  useGetCalendarSubscriptionQuery,
} from '../subscriptionApi';
import {FeedActions} from './FeedActions';

const BENEFITS = [
  {name: 'complete', icon: mdiCalendarCheckOutline},
  {name: 'current', icon: mdiSync},
  {name: 'private', icon: mdiLockOutline},
] as const;

export function SubscriptionSettings() {
  const {t} = useTranslation(['calendar', 'navigation']);
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const runGuardedAction = useGuardedAction();
  const {data: subscription, error, isFetching, refetch} = useGetCalendarSubscriptionQuery();
  const [createSubscription, creation] = useCreateCalendarSubscriptionMutation();
  const [deleteSubscription, deletion] = useDeleteCalendarSubscriptionMutation();
  const buttonState = {
    isLoading: creation.isLoading || deletion.isLoading || isFetching,
    isDimmed: !isOnline,
  };

  async function revokeLink() {
    const isConfirmed = await confirm({
      title: t('revoke.title'),
      message: t('revoke.message'),
      confirmLabel: t('revoke.confirm'),
      isDestructive: true,
    });
    if (isConfirmed && (await runGuardedAction(() => deleteSubscription().unwrap()))) {
      showToast({message: t('revoke.success')});
    }
  }

  if (error) {
    return <QueryErrorState error={error} onRetry={refetch} isRetrying={isFetching} />;
  }
  if (!subscription) {
    return (
      <SkeletonGroup>
        <Skeleton height={6 * sizes.button} borderRadius={radius.card} />
      </SkeletonGroup>
    );
  }
  if (!subscription.url) {
    return (
      <>
        <ListGroup>
          {BENEFITS.map(({name, icon}) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`subscription.${name}.title`)}
              subtitle={t(`subscription.${name}.hint`)}
            />
          ))}
        </ListGroup>
        <Button
          {...buttonState}
          label={t('subscription.create')}
          onPress={() => runGuardedAction(() => createSubscription().unwrap())}
        />
      </>
    );
  }
  return (
    <>
      <FeedActions name={t('navigation:screen.MyEvents')} path={subscription.url} />
      <Banner tone="secondary" icon={mdiLockOutline} message={t('subscription.privacy')} />
      <Button
        {...buttonState}
        variant="secondary"
        tone="danger"
        label={t('revoke.action')}
        onPress={revokeLink}
      />
    </>
  );
}
