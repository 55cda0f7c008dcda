import {baseApi} from '../../api/baseApi';
import {flattenPages, infiniteQueryOptions} from '../../api/pagination';
import type {AccountDeletionPreview, ProfileCardList} from '../../api/schema';
import {getListTags} from '../../api/tags';

const accountApi = baseApi.injectEndpoints({
  endpoints: build => ({
    listFollowedProfiles: build.infiniteQuery<ProfileCardList, void, number>({
      infiniteQueryOptions,
      query: ({pageParam: page}) => ({url: '/me/follows', params: {page}}),
      providesTags: data => ['Follows', ...getListTags('Profile', flattenPages(data))],
    }),
    getDeletionPreview: build.query<AccountDeletionPreview, void>({
      query: () => ({url: '/me/deletion-preview'}),
      providesTags: ['CurrentUser'],
    }),
    deleteAccount: build.mutation<null, void>({
      query: () => ({url: '/me', method: 'DELETE'}),
      // A refusal means that the preview is out of date.
      invalidatesTags: (_result, error) => (error?.code === 'sole_admin' ? ['CurrentUser'] : []),
    }),
  }),
});

export const {
  useListFollowedProfilesInfiniteQuery,
  useGetDeletionPreviewQuery,
  useDeleteAccountMutation,
} = accountApi;
