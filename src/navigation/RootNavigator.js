import {
  NavigationContainer,
  StackActions,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createStackNavigator} from '@react-navigation/stack';
import {useEffect, useMemo, useState} from 'react';
import {Portal} from 'react-native-paper';
import {ToastHost} from '../components';
import {useSessionStore} from '../stores/sessionStore';
import {useTheme} from '../styles';
import {createNavigationTheme} from '../styles/libraryThemes';
import {AccountTasks, OrganizationTasks} from './backgroundTasks';
import {clearPendingRoute, usePendingRouteStore} from './openRoute';
import ScreenLayer from './ScreenLayer';
import {getSessionStage, ROUTES_BY_STAGE} from './stages';
import SwitchGuard from './SwitchGuard';

const Stack = createStackNavigator();
const SCREEN_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};

function createInitialState(baseName, route) {
  if (!route) {
    return undefined;
  }
  const {name, params, originName, originParams} = route;
  const previousRoutes = [
    {name: baseName},
    {name: originName, params: originParams},
  ].filter(previous => previous.name && previous.name !== name);
  return {routes: [...previousRoutes, {name, params}]};
}

function StageNavigator({routes, children}) {
  const navigationRef = useNavigationContainerRef();
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const baseName = routes[0].name;
  const route = usePendingRouteStore(({pendingRoute}) =>
    routes.some(({name}) => name === pendingRoute?.name) ? pendingRoute : null,
  );
  // A route that is pending at mount opens without the base screen showing first.
  const [initialRoute] = useState(route);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (!isReady || !route) {
      return;
    }
    if (route !== initialRoute) {
      const createAction =
        route.name === baseName ? StackActions.popTo : StackActions.push;
      navigationRef.dispatch(createAction(route.name, route.params));
    }
    clearPendingRoute();
  }, [baseName, initialRoute, isReady, navigationRef, route]);

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      initialState={createInitialState(baseName, initialRoute)}
      onReady={() => setIsReady(true)}>
      <Portal.Host>
        <ScreenLayer>
          <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
            {routes.map(screen => (
              <Stack.Screen key={screen.name} {...screen} />
            ))}
          </Stack.Navigator>
        </ScreenLayer>
        {children}
      </Portal.Host>
    </NavigationContainer>
  );
}

export default function RootNavigator() {
  const stage = useSessionStore(getSessionStage);
  return (
    <StageNavigator key={stage} routes={ROUTES_BY_STAGE[stage]}>
      {stage !== 'signedOut' && <AccountTasks />}
      {stage === 'ready' && <OrganizationTasks />}
      <SwitchGuard />
      <ToastHost />
    </StageNavigator>
  );
}
