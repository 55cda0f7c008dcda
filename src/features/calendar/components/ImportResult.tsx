import {StackActions, useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import type {ImportItem, ManagedEventsPeriod} from '../../../api/schema';
import {Banner} from '../../../components/Banner';
import {EmptyState} from '../../../components/EmptyState';
import {FormScreen} from '../../../components/FormScreen';
import {ScreenHeader} from '../../../components/ScreenHeader';
import {useToast} from '../../../components/useToast';
import {useConfirmWrite} from '../../../hooks/useConfirmWrite';
import {useGuardedAction} from '../../../hooks/useGuardedAction';
import {useIsOnline} from '../../../hooks/useIsOnline';
import {mdiInformationOutline} from '../../../theme/icons.generated';
import {usePublishEventsMutation} from '../importApi';

export function ImportResult({items}: {items: ImportItem[]}) {
  const {t} = useTranslation(['calendar', 'navigation']);
  const navigation = useNavigation();
  const confirmWrite = useConfirmWrite();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const runGuardedAction = useGuardedAction();
  const [publishEvents, {isLoading}] = usePublishEventsMutation();
  const count = items.length;

  function openOrganizerArea(period: ManagedEventsPeriod) {
    navigation.dispatch(StackActions.popTo('Organizer', {period}));
  }

  async function publishDrafts() {
    const eventIds = items.flatMap(({eventId}) => eventId ?? []);
    const isConfirmed = await confirmWrite({
      title: t('publish.title', {count}),
      message: t('publish.message'),
      confirmLabel: t('publish.confirm'),
    });
    if (isConfirmed && (await runGuardedAction(() => publishEvents({eventIds}).unwrap()))) {
      showToast({message: t('publish.success', {count})});
      openOrganizerArea('upcoming');
    }
  }

  return (
    <FormScreen
      header={
        <ScreenHeader
          title={t('navigation:screen.CalendarImport')}
          onBack={() => openOrganizerArea('drafts')}
        />
      }
    >
      <EmptyState
        title={t('result.title', {count})}
        description={t('result.description')}
        action={{
          label: t('result.publish'),
          isLoading,
          isDimmed: !isOnline,
          onPress: publishDrafts,
        }}
        secondaryAction={{label: t('result.review'), onPress: () => openOrganizerArea('drafts')}}
      />
      <Banner tone="accent" icon={mdiInformationOutline} message={t('result.registrationHint')} />
    </FormScreen>
  );
}
