import {screen} from '@testing-library/react-native';
import {useState} from 'react';
import {pressButton} from '../../test/press';
import {renderWithProviders} from '../../test/renderWithProviders';
import {Button} from './Button';
import {CoverActions} from './CoverActions';
import {Text} from './Text';

const renderMenu = ({isOpen}) => isOpen && <Text>Menu</Text>;

function LoadingScreen() {
  const [isLoaded, setIsLoaded] = useState(false);
  return (
    <>
      <CoverActions renderMenu={isLoaded ? renderMenu : undefined} />
      <Button label="Finish loading" onPress={() => setIsLoaded(true)} />
    </>
  );
}

it('opens the menu that was requested while loading', async () => {
  await renderWithProviders(<LoadingScreen />);
  await pressButton('More actions');

  await pressButton('Finish loading');

  expect(screen.getByText('Menu')).toBeVisible();
});
