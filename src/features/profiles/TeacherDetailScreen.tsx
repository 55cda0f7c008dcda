import type {ScreenProps} from '../../navigation/routes';
import {ProfileDetail} from './ProfileDetail';

export function TeacherDetailScreen({route}: ScreenProps<'TeacherDetail'>) {
  return <ProfileDetail kind="teacher" id={route.params.profileId} />;
}
