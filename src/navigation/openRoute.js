import {create} from 'zustand';
import {syncAccount} from '../hooks/useAccount';
import i18n from '../locales';
import {
  findOrganization,
  selectOrganization,
  useSessionStore,
} from '../stores/sessionStore';
import {showErrorToast, showToast} from '../stores/toastStore';
import {confirmSwitch} from '../stores/unsavedInputStore';

export const usePendingRouteStore = create(() => ({pendingRoute: null}));

function isMemberOf(organizationId) {
  const {organizations} = useSessionStore.getState();
  return Boolean(findOrganization(organizations, organizationId));
}

/** The user may have joined the organization on another device. */
async function openAfterAccountSync(route, onOpen) {
  await syncAccount();
  if (isMemberOf(route.organizationId)) {
    openRoute(route, onOpen);
  } else {
    showToast({message: i18n.t('errors.organization_not_found')});
  }
}

/**
 * Opens a route as soon as a navigator that has it is mounted, after switching
 * to `organizationId` if one is given. A switch clears the history, except for
 * the route named `originName`, which gets `originParams`.
 *
 * @param {{organizationId?: string, name: string, params?: object, originName?: string, originParams?: object}} route
 * @param {() => void} [onOpen] Not called if the switch is impossible or declined.
 */
export function openRoute(route, onOpen) {
  const {organizationId} = route;
  const setPendingRoute = () => {
    usePendingRouteStore.setState({pendingRoute: route});
    onOpen?.();
  };
  if (
    !organizationId ||
    organizationId === useSessionStore.getState().organizationId
  ) {
    setPendingRoute();
  } else if (isMemberOf(organizationId)) {
    confirmSwitch(() => {
      selectOrganization(organizationId);
      setPendingRoute();
    });
  } else {
    openAfterAccountSync(route, onOpen).catch(showErrorToast);
  }
}

export function clearPendingRoute() {
  usePendingRouteStore.setState({pendingRoute: null});
}

export function openTab(navigation, screen, params) {
  navigation.navigate('Home', {screen, params}, {pop: true});
}
