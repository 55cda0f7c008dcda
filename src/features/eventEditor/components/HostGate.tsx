import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import type {ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import type {Profile, ProfileKind} from '../../../api/schema';
import {EmptyState} from '../../../components/EmptyState';
import {EditorPlaceholder} from '../../../forms/EditorPlaceholder';
import {useInitialData} from '../../../forms/useInitialData';
import {OrganizerGate} from '../../organizer/OrganizerGate';
import {useHosts} from '../../organizer/useHosts';
import {useGetProfileQuery} from '../../profiles/api';

interface Props {
  title: string;
  /** Defaults to the first profile that the user manages. */
  hostId?: string;
  renderContent: (host: Profile) => ReactNode;
}

/** Loads the profile that will host new events, or asks the user to sign in and create one. */
export function HostGate(props: Props) {
  return (
    <OrganizerGate>
      <HostLoader {...props} />
    </OrganizerGate>
  );
}

function HostLoader({title, hostId, renderContent}: Props) {
  const {t} = useTranslation('eventEditor');
  const navigation = useNavigation();
  const {hosts, hostsQuery} = useHosts();
  const hostCard = hosts.find(({id}) => id === hostId) ?? hosts.at(0);
  const hostQuery = useGetProfileQuery(
    hostCard ? {kind: hostCard.kind, id: hostCard.id} : skipToken,
  );
  const host = useInitialData(hostQuery);

  if (host) {
    return renderContent(host);
  }
  if (hostCard || !hostsQuery.isSuccess || hostsQuery.isFetching) {
    return <EditorPlaceholder title={title} query={hostCard ? hostQuery : hostsQuery} />;
  }

  const createProfileAction = (kind: ProfileKind) => ({
    label: t(`noHost.${kind}`),
    onPress: () => navigation.navigate('NewProfile', {kind}),
  });
  return (
    <EditorPlaceholder title={title}>
      <EmptyState
        title={t('noHost.title')}
        description={t('noHost.description')}
        action={createProfileAction('school')}
        secondaryAction={createProfileAction('teacher')}
      />
    </EditorPlaceholder>
  );
}
