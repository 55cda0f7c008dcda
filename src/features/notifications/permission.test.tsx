import {screen} from '@testing-library/react-native';
import {controlAppState} from '../../../test/appState';
import {buildRegistration, buildUser} from '../../../test/builders';
import {advanceClock} from '../../../test/clock';
import {createFakeNotifier} from '../../../test/fakes/notifications';
import {pressButton, pressControl} from '../../../test/press';
import {renderEventDetail} from '../../../test/renderEventDetail';
import {renderWithProviders} from '../../../test/renderWithProviders';
import {NotificationPermissionBanner} from './NotificationPermissionBanner';

const DENIED_TITLE = 'Push notifications are off';

describe('prompt', () => {
  async function openEvent(eventOverrides = {}) {
    const notifier = createFakeNotifier('undetermined', 'undetermined');
    const routes = {
      'POST /follows': null,
      'DELETE /follows': null,
      'POST /events/:id/registrations': buildRegistration(),
    };
    await renderEventDetail(eventOverrides, {services: {notifier}, routes});
    return notifier;
  }

  async function toggleFollow() {
    await pressControl('checkbox', /^Follow/);
    await advanceClock(100);
  }

  it('appears after the first follow only, even when it was dismissed', async () => {
    const notifier = await openEvent();

    await toggleFollow();
    await toggleFollow();
    await toggleFollow();

    expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('appears after the first registration', async () => {
    const notifier = await openEvent();

    await pressButton('Register');
    await pressControl('checkbox', /Share these details/);
    await pressButton('Confirm registration');
    await advanceClock(100);

    expect(notifier.requestPermission).toHaveBeenCalledTimes(1);
  });

  it('does not appear after an unfollow', async () => {
    const notifier = await openEvent({isFollowed: true});

    await toggleFollow();

    expect(notifier.requestPermission).not.toHaveBeenCalled();
  });
});

describe('banner', () => {
  async function renderBanner(permission, answer) {
    const notifier = createFakeNotifier(permission, answer);
    await renderWithProviders(<NotificationPermissionBanner />, {
      user: buildUser(),
      services: {notifier},
    });
    return notifier;
  }

  it('disappears when the user grants permission', async () => {
    await renderBanner('undetermined', 'granted');

    await pressButton('Turn on');

    expect(screen.queryByText(/push notifications/i)).not.toBeOnTheScreen();
  });

  it('explains a denial and leads to the settings', async () => {
    const notifier = await renderBanner('undetermined', 'denied');

    await pressButton('Turn on');
    await pressButton('Settings');

    expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
    expect(notifier.openSettings).toHaveBeenCalled();
  });

  it('disappears when the user returns from allowing notifications in the settings', async () => {
    const setAppState = controlAppState();
    const notifier = await renderBanner('denied');
    await screen.findByText(DENIED_TITLE);

    notifier.getPermission.mockResolvedValue('granted');
    await setAppState('active');

    expect(screen.queryByText(DENIED_TITLE)).not.toBeOnTheScreen();
  });
});
