import {useTranslation} from 'react-i18next';
import type {EventDetail} from '../../../api/schema';
import type {SheetAction} from '../../../components/ActionSheet';
import {mdiAccountRemoveOutline} from '../../../theme/icons.generated';
import {useListManagedProfilesQuery} from '../../organizer/api';
import {useUnlistOwnTeacherMutation} from '../api';
import {useDestructiveAction} from './useDestructiveAction';

/** Returns the user's first teacher profile that `event` lists, other than its host. */
function useOwnListedTeacher({teachers, host, canEdit, status}: EventDetail) {
  const guestTeachers = teachers.filter(({id}) => id !== host?.id);
  const skip = !canEdit || status === 'cancelled' || guestTeachers.length === 0;
  const {currentData: managedProfiles = []} = useListManagedProfilesQuery(undefined, {skip});

  return guestTeachers.find(({id}) => managedProfiles.some(({profile}) => profile.id === id));
}

/** `unlistAction` is undefined unless `event` lists a profile of the user. Render `unlistSheet`. */
export function useUnlistTeacher(event: EventDetail) {
  const {t} = useTranslation('eventEditor');
  const teacher = useOwnListedTeacher(event);
  const [unlistOwnTeacher] = useUnlistOwnTeacherMutation();
  const {runAction, scopeSheet} = useDestructiveAction(
    'unlistTeacher',
    async (id, scope) => teacher && unlistOwnTeacher({id, scope, teacherId: teacher.id}).unwrap(),
  );

  const unlistAction: SheetAction | undefined = teacher && {
    label: t('unlistTeacher.action'),
    subtitle: teacher.name,
    icon: mdiAccountRemoveOutline,
    isDanger: true,
    onPress: () => runAction(event),
  };
  return {unlistAction, unlistSheet: scopeSheet};
}
