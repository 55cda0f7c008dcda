import {act, screen} from '@testing-library/react-native';
import {BackHandler, Linking, Platform, Share} from 'react-native';
import {links} from '../../src/services/native/links';
import {sharing} from '../../src/services/native/sharing';
import {controlAppState} from '../appState';
import {buildEventDetail, buildProfile} from '../builders';
import {renderNewEvent} from '../editors';
import {emitDeviceEvent} from '../emitDeviceEvent';
import {fillField} from '../fillField';
import {pressButton, pressControl} from '../press';
import {renderApp} from '../renderApp';
import {renderEventDetail} from '../renderEventDetail';

it('shows a change made while the app was in the background', async () => {
  const setAppState = controlAppState();
  const {api, event} = await renderEventDetail();
  await setAppState('background');
  api.setResponse('GET /events/:id', {...event, title: 'Renamed clinic'});

  await setAppState('active');

  expect(await screen.findByRole('heading', {name: 'Renamed clinic'})).toBeVisible();
});

it.each([
  ['korak://events/event-1', 'Linked event'],
  ['https://korak.test/events/event-1?fbclid=x', 'Linked event'],
  ['https://korak.test/schools/school-1', 'Linked school'],
  ['korak://teachers/teacher-1', 'Linked teacher'],
])('opens %s while the app is running', async (url, name) => {
  const addEventListener = jest.spyOn(Linking, 'addEventListener');
  await renderApp({
    routes: {
      'GET /events/event-1': buildEventDetail({title: 'Linked event'}),
      'GET /schools/school-1': buildProfile({name: 'Linked school'}),
      'GET /teachers/teacher-1': buildProfile({kind: 'teacher', name: 'Linked teacher'}),
    },
  });
  const [, openUrl] = addEventListener.mock.lastCall;

  await act(async () => openUrl({url}));

  expect(await screen.findByRole('heading', {name})).toBeVisible();
});

it("passes an event's public link to the share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({action: Share.sharedAction});
  await renderEventDetail({}, {services: {sharing}});

  await pressButton('Share');

  const [{url, message}] = share.mock.lastCall;
  expect(url ?? message).toContain('https://korak.test/events/event-1');
});

it('tells the user when no app opens the map link', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValueOnce(new Error('No activity found'));
  await renderEventDetail({}, {services: {links}});

  await pressButton(/map/i);

  expect(await screen.findByText("This link couldn't be opened.")).toBeVisible();
});

if (Platform.OS === 'android') {
  describe('the back button', () => {
    const pressBack = () => emitDeviceEvent('hardwareBackPress');

    it('leads from a linked event to Discover', async () => {
      await renderEventDetail();

      await pressBack();

      expect(screen.getByRole('tab', {name: 'Discover'})).toBeSelected();
    });

    it('returns to the previous tab', async () => {
      await renderApp();
      await pressControl('tab', 'Profile');

      await pressBack();

      expect(screen.getByRole('tab', {name: 'Discover'})).toBeSelected();
    });

    it('leaves the app from the first screen', async () => {
      const exitApp = jest.spyOn(BackHandler, 'exitApp').mockImplementation();
      await renderApp();

      await pressBack();

      expect(exitApp).toHaveBeenCalled();
    });

    it('asks before discarding typed text', async () => {
      await renderNewEvent();
      await fillField('Title', 'Salsa night');

      await pressBack();

      expect(screen.getByRole('button', {name: 'Keep editing'})).toBeVisible();
    });
  });
}
