import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {isAccessError} from '../../api/apiError';
import {KeyboardAvoidingArea} from '../../components/KeyboardAvoidingArea';
import {CardListSkeleton} from '../../components/lists/CardListSkeleton';
import {QueryErrorState} from '../../components/QueryErrorState';
import {Screen} from '../../components/Screen';
import {ScreenHeader} from '../../components/ScreenHeader';
import {ScreenScrollView} from '../../components/ScreenScrollView';
import {useRefreshControl} from '../../hooks/useRefreshControl';
import type {ScreenProps} from '../../navigation/routes';
import {spacing} from '../../theme/tokens';
import {useIsDesktop} from '../../theme/useIsDesktop';
import {OrganizerGate} from '../organizer/OrganizerGate';
import {useGetProfileQuery} from '../profiles/api';
import {useListMembersQuery} from './api';
import {InviteForm} from './components/InviteForm';
import {MemberSections} from './components/MemberSections';

export function TeamScreen({route}: ScreenProps<'Team'>) {
  const {schoolId} = route.params;
  return (
    <OrganizerGate>
      <Team key={schoolId} schoolId={schoolId} />
    </OrganizerGate>
  );
}

function Team({schoolId}: {schoolId: string}) {
  const {t} = useTranslation('navigation');
  const navigation = useNavigation();
  const isDesktop = useIsDesktop();
  const schoolQuery = useGetProfileQuery({kind: 'school', id: schoolId});
  const membersQuery = useListMembersQuery(schoolId, {refetchOnMountOrArgChange: true});
  const refreshControl = useRefreshControl(membersQuery);
  const {data: school} = schoolQuery;
  const {data: members} = membersQuery;
  const error = membersQuery.error ?? schoolQuery.error;

  function refetchTeam() {
    void schoolQuery.refetch();
    void membersQuery.refetch();
  }

  function renderContent() {
    // A cached list outlives a connection failure, but not the loss of access.
    if (school && members && !isAccessError(error)) {
      return (
        <View style={[styles.sections, isDesktop && styles.columns]}>
          <View style={isDesktop && styles.formColumn}>
            <InviteForm school={school} />
          </View>
          <View style={isDesktop && styles.listColumn}>
            <MemberSections school={school} members={members} />
          </View>
        </View>
      );
    }
    if (error) {
      return (
        <QueryErrorState error={error} onRetry={refetchTeam} isRetrying={membersQuery.isFetching} />
      );
    }
    return <CardListSkeleton />;
  }

  return (
    <Screen>
      <ScreenHeader title={t('screen.Team')} onBack={navigation.goBack} />
      <KeyboardAvoidingArea>
        <ScreenScrollView refreshControl={refreshControl}>{renderContent()}</ScreenScrollView>
      </KeyboardAvoidingArea>
    </Screen>
  );
}

const styles = StyleSheet.create({
  sections: {gap: spacing.lg},
  columns: {flexDirection: 'row', gap: spacing.xl},
  formColumn: {width: 340},
  listColumn: {flex: 1},
});
