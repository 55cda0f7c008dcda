import {createNavigationContainerRef, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {render} from '@testing-library/react-native';
import type {ReactElement} from 'react';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {OverlayProvider} from '../src/components/OverlayProvider';
import {SignInScreen} from '../src/features/auth/SignInScreen';
import {ServicesProvider} from '../src/services/ServicesProvider';
import {StoreProvider} from '../src/state/StoreProvider';
import {ThemeProvider} from '../src/theme/ThemeProvider';
import {advanceClock} from './clock';
import type {TestOptions} from './createTestContext';
import {createTestStore} from './createTestStore';
import {FakeSafeArea} from './fakes/SafeArea';

const Stack = createNativeStackNavigator();
const initialState = {routes: [{name: 'Previous'}, {name: 'Subject'}]};

/** Renders `element` as the top screen of a stack. To follow links to other screens, use renderApp. */
export async function renderWithProviders(element: ReactElement, options?: TestOptions) {
  const context = await createTestStore(options);
  const navigation = createNavigationContainerRef();
  render(
    <GestureHandlerRootView>
      <ServicesProvider services={context.services}>
        <StoreProvider store={context.store}>
          <ThemeProvider>
            <NavigationContainer ref={navigation} initialState={initialState}>
              <OverlayProvider>
                <Stack.Navigator screenOptions={{headerShown: false}}>
                  <Stack.Screen name="Previous">{() => null}</Stack.Screen>
                  <Stack.Screen name="Subject">{() => element}</Stack.Screen>
                  <Stack.Screen name="SignIn" component={SignInScreen} />
                </Stack.Navigator>
              </OverlayProvider>
            </NavigationContainer>
          </ThemeProvider>
        </StoreProvider>
      </ServicesProvider>
    </GestureHandlerRootView>,
    {wrapper: FakeSafeArea},
  );
  await advanceClock(0);
  return {...context, navigation};
}
