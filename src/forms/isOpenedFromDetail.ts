import type {NavigationState} from '@react-navigation/native';

const DETAIL_ROUTES = ['EventDetail', 'SchoolDetail', 'TeacherDetail'];

/** Reports whether the screen under the editor shows the event or profile `id`. */
export function isOpenedFromDetail(stackState: NavigationState | undefined, id: string): boolean {
  const {name = '', params = {}} = stackState?.routes.at(-2) ?? {};
  return DETAIL_ROUTES.includes(name) && Object.values(params).includes(id);
}
