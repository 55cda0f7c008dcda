import {Linking, Platform} from 'react-native';
import {links} from './links';

it('opens a labelled pin in the maps app', async () => {
  await links.openMap({lat: 46.05, lng: 14.5, label: 'A&B (2)'});

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?q=A%26B%20(2)&ll=46.05,14.5',
      android: 'geo:46.05,14.5?q=46.05,14.5(A%26B%202)',
    }),
  );
});

it('searches the maps app near the coordinates', async () => {
  await links.openMap({lat: 46.05, lng: 14.5, label: 'Klub', query: 'Klub #2'});

  expect(Linking.openURL).toHaveBeenLastCalledWith(
    Platform.select({
      ios: 'https://maps.apple.com/?q=Klub%20%232&sll=46.05,14.5',
      android: 'geo:46.05,14.5?q=Klub%20%232',
    }),
  );
});
