import {screen} from '@testing-library/react-native';
import {buildEventCard, buildList} from '../../../test/builders';
import {advanceClock} from '../../../test/clock';
import {pressButton} from '../../../test/press';
import {renderEventDetail} from '../../../test/renderEventDetail';

const EVENT_ROUTE = 'GET /events/event-1';
const update = {type: 'event_updated', eventId: 'event-1'};

it.each([update, {type: 'ready'}])('shows the current event after $type', async message => {
  const {api, services, event} = await renderEventDetail();
  api.setResponse(EVENT_ROUTE, {...event, title: 'Balboa clinic'});

  await services.socket.receiveMessage(message);

  expect(await screen.findByRole('heading', {name: 'Balboa clinic'})).toBeOnTheScreen();
});

it('ignores updates of other events', async () => {
  const {api, services} = await renderEventDetail();

  await services.socket.receiveMessage({...update, eventId: 'event-2'});

  expect(api.getRequests(EVENT_ROUTE)).toHaveLength(1);
});

it('refetches once a second during a burst, and once after it', async () => {
  const {api, services, event} = await renderEventDetail();
  const startedAt = Date.now();
  const refetchOffsets = [];
  api.setResponse(EVENT_ROUTE, () => {
    refetchOffsets.push(Date.now() - startedAt);
    return event;
  });

  for (let index = 0; index < 15; index++) {
    await services.socket.receiveMessage(update);
    await advanceClock(100);
  }
  await advanceClock(5_000);

  expect(refetchOffsets).toEqual([0, 1_000, 2_000]);
});

it('refetches after a request that was running when the update arrived', async () => {
  const {api, services, event} = await renderEventDetail();
  api.setResponse(EVENT_ROUTE, () => new Promise(resolve => setTimeout(resolve, 3_000, event)));
  await services.socket.receiveMessage(update);

  api.setResponse(EVENT_ROUTE, {...event, title: 'Balboa clinic'});
  await services.socket.receiveMessage(update);
  await advanceClock(3_000);

  expect(await screen.findByRole('heading', {name: 'Balboa clinic'})).toBeOnTheScreen();
});

it('watches the event only while its screen is open', async () => {
  const {services} = await renderEventDetail();
  expect(services.socket.getWatchedEventIds()).toEqual(['event-1']);

  await pressButton('Back');

  expect(services.socket.getWatchedEventIds()).toEqual([]);
});

it('shows an update in the list beneath after going back', async () => {
  const routes = {'GET /events': buildList([buildEventCard()])};
  const {api, services} = await renderEventDetail({}, {routes});
  api.setResponse('GET /events', buildList([buildEventCard({title: 'Balboa clinic'})]));
  await services.socket.receiveMessage(update);

  await pressButton('Back');

  expect(await screen.findByText('Balboa clinic')).toBeVisible();
});
