import {NavigationContainer} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {renderAsync, screen} from '@testing-library/react-native';
import {isValidElement, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {Portal} from 'react-native-paper';
import {SafeAreaProvider} from 'react-native-safe-area-context';

import {ToastHost} from '../../src/components';
import {useAppStartup} from '../../src/hooks/useAppStartup';
import {useCurrentUser} from '../../src/hooks/useSession';
import QueryScope from '../../src/offline/QueryScope';
import {ServicesContext} from '../../src/services/ServicesContext';
import {setAccount} from '../../src/stores/sessionStore';
import ThemeProvider from '../../src/styles/ThemeProvider';
import {createTestServices} from './services';
import {prepareSession} from './session';

const Stack = createStackNavigator();

function SignedInScope({services, account, children}) {
  const isReady = useAppStartup(services);
  const user = useCurrentUser();
  useEffect(() => {
    if (isReady) {
      setAccount(account);
    }
  }, [account, isReady]);

  return (
    isReady &&
    user && (
      <ServicesContext value={services}>
        <QueryScope>
          <View testID="signed-in-scope" style={StyleSheet.absoluteFill}>
            {children}
          </View>
        </QueryScope>
      </ServicesContext>
    )
  );
}

/**
 * Renders a screen component, or an element, as the only route of a signed-in
 * app. Leaving it calls the returned `navigate(name, params)` or `goBack` mock.
 */
export async function renderScreen(
  content,
  {params, device, services = createTestServices(device), ...session} = {},
) {
  const account = await prepareSession(services, session);
  const component = isValidElement(content) ? () => content : content;
  const navigate = jest.fn();
  const goBack = jest.fn();

  function recordAction({payload}) {
    return payload?.name ? navigate(payload.name, payload.params) : goBack();
  }

  await renderAsync(
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <ThemeProvider>
          <SignedInScope services={services} account={account}>
            <NavigationContainer onUnhandledAction={recordAction}>
              <Portal.Host>
                <Stack.Navigator screenOptions={{headerShown: false}}>
                  <Stack.Screen
                    name="Test"
                    getComponent={() => component}
                    initialParams={params}
                  />
                </Stack.Navigator>
                <ToastHost />
              </Portal.Host>
            </NavigationContainer>
          </SignedInScope>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>,
  );
  await screen.findByTestId('signed-in-scope');
  return {services, navigate, goBack};
}
