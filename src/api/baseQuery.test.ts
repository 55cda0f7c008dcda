import axios from 'axios';
import {buildList, buildUser} from '../../test/builders';
import {STORED_TOKEN} from '../../test/createTestContext';
import {createTestStore} from '../../test/createTestStore';
import {
  buildErrorResponse,
  networkFailure,
  proxyFailure,
  timeoutFailure,
} from '../../test/fakes/api';
import {selectToken} from '../state/sessionSlice';
import {baseApi} from './baseApi';

const {read, write} = baseApi.injectEndpoints({
  endpoints: build => ({
    read: build.query({query: request => request}),
    write: build.mutation({query: request => ({method: 'POST', ...request})}),
  }),
}).endpoints;

const unauthenticated = buildErrorResponse(401, 'unauthenticated');

async function captureAxiosConfig(action) {
  const httpAdapter = jest.fn().mockResolvedValue({status: 204});
  const {store} = await createTestStore({user: buildUser(), services: {httpAdapter}});
  await store.dispatch(action);
  return httpAdapter.mock.calls[0][0];
}

it('sends the session token as a bearer token', async () => {
  const config = await captureAxiosConfig(read.initiate({url: '/events'}));

  expect(config.headers.Authorization).toBe(`Bearer ${STORED_TOKEN}`);
});

it('sets a timeout of 15 seconds', async () => {
  const config = await captureAxiosConfig(read.initiate({url: '/events'}));

  expect(config.timeout).toBe(15_000);
});

it('repeats the name of an array parameter', async () => {
  const params = {style: ['salsa', 'bachata'], q: 'a&b'};

  const config = await captureAxiosConfig(read.initiate({url: '/events', params}));

  expect(axios.getUri(config)).toBe(
    'https://korak.test/api/v1/events?style=salsa&style=bachata&q=a%26b',
  );
});

it('sends a picked file without serializing it', async () => {
  const file = {name: 'a.ics', contentType: 'text/calendar', body: {uri: 'file:///a.ics'}};

  const config = await captureAxiosConfig(write.initiate({url: '/calendar-imports', file}));

  expect(config).toMatchObject({data: file.body, headers: {'Content-Type': 'text/calendar'}});
});

it.each([
  ['timeout', null, timeoutFailure],
  ['network', null, networkFailure],
  ['service_unavailable', 502, proxyFailure],
  ['event_full', 409, buildErrorResponse(409, 'event_full')],
])('reports the error code %s with status %s', async (code, status, response) => {
  const {store} = await createTestStore({routes: {'GET /events': response}});

  const {error} = await store.dispatch(read.initiate({url: '/events'}));

  expect(error).toMatchObject({code, status});
});

it('drops the token that the server rejects', async () => {
  const routes = {'POST /follows': unauthenticated};
  const {store} = await createTestStore({user: buildUser(), routes});

  await store.dispatch(write.initiate({url: '/follows'}));

  expect(selectToken(store.getState())).toBeNull();
});

it('repeats a read as a guest after a 401', async () => {
  const routes = {'GET /events': ({token}) => (token ? unauthenticated : buildList())};
  const {store} = await createTestStore({user: buildUser(), routes});

  const {data} = await store.dispatch(read.initiate({url: '/events'}));

  expect(data).toEqual(buildList());
});
