import {baseApi} from '../../api/baseApi';
import type {Member, MemberInput, MemberList, MemberRole} from '../../api/schema';
import type {TagType} from '../../api/tags';
import {getProfilePath} from '../profiles/api';

type MemberKey = {schoolId: string; memberId: string};

const getMembersPath = (id: string) => `${getProfilePath({kind: 'school', id})}/members`;
const getMemberPath = ({schoolId, memberId}: MemberKey) =>
  `${getMembersPath(schoolId)}/${memberId}`;

// A removal unlists teachers, and a change to the user's own membership changes what they manage.
const invalidatesTags: TagType[] = [
  'Members',
  'Profile',
  'Event',
  'ManagedProfiles',
  'ManagedEvents',
  'CurrentUser',
  'Statistics',
];

const teamApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listMembers: build.query<Member[], string>({
      query: schoolId => ({url: getMembersPath(schoolId)}),
      transformResponse: (list: MemberList) => list.items,
      providesTags: ['Members'],
    }),
    inviteMember: build.mutation<Member, {schoolId: string; body: MemberInput}>({
      query: ({schoolId, body}) => ({url: getMembersPath(schoolId), method: 'POST', body}),
      invalidatesTags: ['Members', 'Profile'],
    }),
    updateMember: build.mutation<Member, MemberKey & {role: MemberRole}>({
      query: ({role, ...key}) => ({url: getMemberPath(key), method: 'PATCH', body: {role}}),
      invalidatesTags,
    }),
    removeMember: build.mutation<null, MemberKey>({
      query: key => ({url: getMemberPath(key), method: 'DELETE'}),
      invalidatesTags,
    }),
  }),
});

export const {
  useListMembersQuery,
  useInviteMemberMutation,
  useUpdateMemberMutation,
  useRemoveMemberMutation,
} = teamApi;
