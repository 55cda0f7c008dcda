import {screen} from '@testing-library/react-native';
import {renderWithProviders} from '../../test/renderWithProviders';
import {QueryErrorState} from './QueryErrorState';

function renderError(code, options) {
  return renderWithProviders(
    <QueryErrorState error={{code, status: null}} onRetry={jest.fn()} />,
    options,
  );
}

it.each([
  ['timeout', 'No answer yet', ['Retry']],
  ['internal_error', "This didn't load", ['Retry']],
  ['not_found', 'Not found', []],
  ['forbidden', 'No access', []],
  ['unauthenticated', "You're signed out", ['Sign in']],
])('explains %s as "%s" with the buttons %j', async (code, title, buttonNames) => {
  await renderError(code);

  expect(screen.getByText(title)).toBeVisible();
  expect(screen.queryAllByRole('button')).toEqual(
    buttonNames.map(name => screen.getByRole('button', {name})),
  );
});

it('says that the device is offline', async () => {
  await renderError('network', {isOnline: false});

  expect(screen.getByText("You're offline")).toBeVisible();
});
