import {buildProfile, buildTeacherCard, buildUser} from '../../../test/builders';
import {createTestStore} from '../../../test/createTestStore';
import {baseApi} from '../../api/baseApi';
import {changeFollow} from './api';

const {getTestSchool} = baseApi.injectEndpoints({
  endpoints: build => ({
    getTestSchool: build.query({
      query: () => ({url: '/schools/school-1'}),
      providesTags: ['Profile'],
    }),
  }),
}).endpoints;

async function followAndReadSchool(target) {
  const school = buildProfile({followerCount: 4, team: [buildTeacherCard()]});
  const routes = {'GET /schools/:id': school, 'POST /follows': null};
  const {store} = await createTestStore({user: buildUser(), routes});
  await store.dispatch(getTestSchool.initiate());

  await store.dispatch(changeFollow({...target, isFollowed: true}));

  return getTestSchool.select()(store.getState()).data;
}

it('counts the user among the followers of a cached school', async () => {
  const school = await followAndReadSchool({targetType: 'school', targetId: 'school-1'});

  expect(school).toMatchObject({isFollowed: true, followerCount: 5});
});

it('updates a teacher that is nested in another response', async () => {
  const school = await followAndReadSchool({targetType: 'teacher', targetId: 'teacher-1'});

  expect(school).toMatchObject({isFollowed: false, team: [{isFollowed: true}]});
});
