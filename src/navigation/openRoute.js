import {create} from 'zustand';
import {
  findOrganization,
  selectOrganization,
  useSessionStore,
} from '../stores/sessionStore';

export const usePendingRouteStore = create(() => ({pendingRoute: null}));

/**
 * Opens a route as soon as a navigator that has it is mounted, after switching
 * to `organizationId` if one is given. A switch clears the history, except for
 * the route named `originName`.
 *
 * @param {{organizationId?: string, name: string, params?: object, originName?: string}} route
 * @returns {boolean} False if the user is not a member of the organization.
 */
export function openRoute(route) {
  if (route.organizationId) {
    const {organizations} = useSessionStore.getState();
    if (!findOrganization(organizations, route.organizationId)) {
      return false;
    }
    selectOrganization(route.organizationId);
  }
  usePendingRouteStore.setState({pendingRoute: route});
  return true;
}

export function clearPendingRoute() {
  usePendingRouteStore.setState({pendingRoute: null});
}

export function openTab(navigation, screen, params) {
  navigation.navigate('Home', {screen, params}, {pop: true});
}
