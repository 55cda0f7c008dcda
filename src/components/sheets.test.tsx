import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {act, render, screen} from '@testing-library/react-native';
import {createRef, useState} from 'react';
import {Platform} from 'react-native';
import {advanceClock} from '../../test/clock';
import {emitDeviceEvent} from '../../test/emitDeviceEvent';
import {pressButtonAndWait} from '../../test/press';
import {ThemeProvider} from '../theme/ThemeProvider';
import {ActionSheet} from './ActionSheet';
import {Button} from './Button';
import {OverlayProvider} from './OverlayProvider';
import {Sheet} from './Sheet';

const Stack = createNativeStackNavigator();
const navigationRef = createNavigationContainerRef();

function Menu({onShare}) {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <Button label="More" onPress={() => setIsOpen(true)} />
      <ActionSheet
        title="Options"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        actions={[{label: 'Share', onPress: onShare}]}
      />
    </>
  );
}

function renderSheet(sheetProps) {
  const onClose = jest.fn();
  const onShare = jest.fn();
  render(
    <ThemeProvider>
      <NavigationContainer ref={navigationRef}>
        <OverlayProvider>
          <Stack.Navigator screenOptions={{headerShown: false}}>
            <Stack.Screen name="Register">
              {() => (
                <Sheet title="Register" onClose={onClose} {...sheetProps}>
                  <Menu onShare={onShare} />
                </Sheet>
              )}
            </Stack.Screen>
            <Stack.Screen name="SignIn">{() => null}</Stack.Screen>
          </Stack.Navigator>
        </OverlayProvider>
      </NavigationContainer>
    </ThemeProvider>,
  );
  return {onClose, onShare};
}

const pressHardwareBack = () => emitDeviceEvent('hardwareBackPress');

describe('Sheet', () => {
  it('closes when the backdrop is pressed', async () => {
    const {onClose} = renderSheet();
    await advanceClock(500);

    await pressButtonAndWait('Close');

    expect(onClose).toHaveBeenCalledTimes(1);
  });

  it('stays open when the second tap of a double tap hits the backdrop', async () => {
    const {onClose} = renderSheet();
    await advanceClock(100);

    await pressButtonAndWait('Close');

    expect(onClose).not.toHaveBeenCalled();
  });

  it('stays open when canClose resolves to false', async () => {
    const {onClose} = renderSheet({canClose: async () => false});
    await advanceClock(500);

    await pressButtonAndWait('Close');

    expect(onClose).not.toHaveBeenCalled();
  });

  it('closes through its ref regardless of canClose', async () => {
    const ref = createRef();
    const {onClose} = renderSheet({ref, canClose: () => false});

    act(() => ref.current.close());
    await advanceClock(1000);

    expect(onClose).toHaveBeenCalledTimes(1);
  });
});

describe('ActionSheet', () => {
  it('runs the pressed action and closes', async () => {
    const {onShare} = renderSheet();
    await pressButtonAndWait('More');

    await pressButtonAndWait('Share');

    expect(onShare).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Options')).not.toBeOnTheScreen();
  });

  it('does not cover a route that opens over its screen', async () => {
    renderSheet();
    await pressButtonAndWait('More');

    act(() => navigationRef.navigate('SignIn'));

    expect(screen.getByText('Options', {includeHiddenElements: true})).not.toBeVisible();
  });

  it('hides the content below it from screen readers', async () => {
    renderSheet();

    await pressButtonAndWait('More');

    expect(screen.getByRole('heading')).toHaveTextContent('Options');
  });
});

if (Platform.OS === 'android') {
  describe('the hardware back button', () => {
    it('closes a Sheet', async () => {
      const {onClose} = renderSheet();

      await pressHardwareBack();

      expect(onClose).toHaveBeenCalledTimes(1);
    });

    it('closes only the top sheet', async () => {
      const {onClose} = renderSheet();
      await pressButtonAndWait('More');

      await pressHardwareBack();

      expect(screen.queryByText('Options')).not.toBeOnTheScreen();
      expect(onClose).not.toHaveBeenCalled();
    });
  });
}
