import type {ScreenProps} from '../../navigation/routes';
import {ProfileDetail} from './ProfileDetail';

export function SchoolDetailScreen({route}: ScreenProps<'SchoolDetail'>) {
  return <ProfileDetail kind="school" id={route.params.profileId} />;
}
