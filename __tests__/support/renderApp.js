import {renderAsync} from '@testing-library/react-native';

import App from '../../App';
import {clearPendingRoute, openRoute} from '../../src/navigation/openRoute';
import {createTestServices} from './services';
import {prepareSession} from './session';

beforeEach(clearPendingRoute);

/** Renders the whole app, opened at the route named `route` if given. */
export async function renderApp({
  route,
  params,
  device,
  services = createTestServices(device),
  ...session
} = {}) {
  await prepareSession(services, session);
  if (route) {
    openRoute({name: route, params});
  }
  await renderAsync(<App services={services} />);
  return {services};
}
