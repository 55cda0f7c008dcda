import type {TeacherRole} from '../../api/schema';

export const TEACHER_ROLES: TeacherRole[] = ['teacher', 'artist', 'DJ', 'musician'];
