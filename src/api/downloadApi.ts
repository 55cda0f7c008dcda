import {baseApi} from './baseApi';
import type {DownloadLink, DownloadLinkInput} from './schema';

const downloadApi = baseApi.injectEndpoints({
  endpoints: build => ({
    createDownloadLink: build.mutation<DownloadLink, DownloadLinkInput>({
      query: body => ({url: '/download-links', method: 'POST', body}),
    }),
  }),
});

export const {useCreateDownloadLinkMutation} = downloadApi;
