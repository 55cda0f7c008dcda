import {screen} from '@testing-library/react-native';
import {i18n} from '.';
import {buildEventCard, buildList, buildUser} from '../../test/builders';
import {renderApp} from '../../test/renderApp';
import initialEn from './en/initial';
import initialSl from './sl/initial';

it.each([
  ['en', initialEn],
  ['sl', initialSl],
])('has every %s namespace that is rendered before a lazy screen', async (_language, initial) => {
  const event = buildEventCard();
  await renderApp({user: buildUser(), routes: {'GET /events': buildList([event])}});
  await screen.findByText(event.title);

  expect(Object.keys(initial)).toEqual(
    expect.arrayContaining(i18n.reportNamespaces.getUsedNamespaces()),
  );
});
