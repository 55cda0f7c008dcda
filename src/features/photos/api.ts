import {baseApi} from '../../api/baseApi';
import type {ApiRequest} from '../../api/baseQuery';
import type {Photo} from '../../api/schema';

const photosApi = baseApi.injectEndpoints({
  endpoints: build => ({
    uploadPhoto: build.mutation<Photo, Required<Pick<ApiRequest, 'file' | 'onProgress'>>>({
      query: upload => ({url: '/photos', method: 'POST', ...upload}),
    }),
  }),
});

export const {useUploadPhotoMutation} = photosApi;
