import {baseApi} from '../../api/baseApi';
import {infiniteQueryOptions} from '../../api/pagination';
import type {ProfileCardList, ReportInput} from '../../api/schema';
import type {TagType} from '../../api/tags';

function getBlockDependentTags(_result: unknown, error: unknown): TagType[] {
  return error
    ? []
    : ['Blocks', 'CurrentUser', 'Event', 'Follows', 'MyEvents', 'Notifications', 'Profile'];
}

const moderationApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createReport: build.mutation<null, ReportInput>({
      query: body => ({url: '/reports', method: 'POST', body}),
    }),
    listBlockedProfiles: build.infiniteQuery<ProfileCardList, void, number>({
      infiniteQueryOptions,
      query: ({pageParam}) => ({url: '/me/blocks', params: {page: pageParam}}),
      providesTags: ['Blocks'],
    }),
    createBlock: build.mutation<null, string>({
      query: profileId => ({url: '/me/blocks', method: 'POST', body: {profileId}}),
      invalidatesTags: getBlockDependentTags,
    }),
    deleteBlock: build.mutation<null, string>({
      query: profileId => ({url: `/me/blocks/${encodeURIComponent(profileId)}`, method: 'DELETE'}),
      invalidatesTags: getBlockDependentTags,
    }),
  }),
});

export const {
  useCreateBlockMutation,
  useCreateReportMutation,
  useDeleteBlockMutation,
  useListBlockedProfilesInfiniteQuery,
} = moderationApi;
