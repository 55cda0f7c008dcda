import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useTranslation} from 'react-i18next';
import type {ProfileKind} from '../../api/schema';
import {EmptyState} from '../../components/EmptyState';
import type {ScreenProps} from '../../navigation/routes';
import {EditorGate} from '../profileEditor/components/EditorGate';
import {EditorPlaceholder} from '../profileEditor/components/EditorPlaceholder';
import {useInitialData} from '../profileEditor/useInitialData';
import {useGetProfileQuery} from '../profiles/api';
import {EventEditor} from './EventEditor';
import {createDefaultValues} from './form/eventValues';
import {useHosts} from './useHosts';

export function NewEventScreen({route}: ScreenProps<'NewEvent'>) {
  return (
    <EditorGate>
      <NewEventEditor hostId={route.params?.hostId} />
    </EditorGate>
  );
}

function NewEventEditor({hostId}: {hostId?: string}) {
  const {t} = useTranslation('eventEditor');
  const navigation = useNavigation();
  const {hosts, hostsQuery} = useHosts();
  const hostCard = hosts.find(({id}) => id === hostId) ?? hosts.at(0);
  const hostQuery = useGetProfileQuery(
    hostCard ? {kind: hostCard.kind, id: hostCard.id} : skipToken,
  );
  const host = useInitialData(hostQuery);

  if (host) {
    return <EventEditor defaultValues={createDefaultValues(host)} />;
  }
  if (hostCard || !hostsQuery.isSuccess || hostsQuery.isFetching) {
    return <EditorPlaceholder title={t('newTitle')} query={hostCard ? hostQuery : hostsQuery} />;
  }

  const createProfileAction = (kind: ProfileKind) => ({
    label: t(`noHost.${kind}`),
    onPress: () => navigation.navigate('NewProfile', {kind}),
  });
  return (
    <EditorPlaceholder title={t('newTitle')}>
      <EmptyState
        title={t('noHost.title')}
        description={t('noHost.description')}
        action={createProfileAction('school')}
        secondaryAction={createProfileAction('teacher')}
      />
    </EditorPlaceholder>
  );
}
