import {getStateFromPath} from '@react-navigation/native';
import {Linking} from 'react-native';
import {useSessionStore} from '../stores/sessionStore';
import {openRoute} from './openRoute';

const LINK_PREFIX = /^(certame:\/\/|https?:\/\/[^/]+\/)/;
const LINK_CONFIG = {
  screens: {
    MagicLink: 'magic-link',
    ResetPassword: 'reset-password',
    VerifyEmail: 'verify-email',
    Invitation: 'invitation',
    NoticeDetail: 'notices/:noticeId',
    OpportunityDetail: 'opportunities/:opportunityId',
    DocumentDetail: 'documents/:documentId',
    Home: 'feed',
    Agenda: 'agenda',
    Alerts: 'alerts',
  },
};
// The one parameter that a link sets, which it must have.
const PARAM_NAMES = {
  MagicLink: 'token',
  ResetPassword: 'token',
  VerifyEmail: 'token',
  Invitation: 'token',
  NoticeDetail: 'noticeId',
  OpportunityDetail: 'opportunityId',
  DocumentDetail: 'documentId',
};

function findRoute(url) {
  try {
    return getStateFromPath(url.replace(LINK_PREFIX, ''), LINK_CONFIG)
      ?.routes[0];
  } catch {
    // The URL has a malformed percent escape.
    return undefined;
  }
}

/** Returns the argument of `openRoute` for `url`, or null for any other URL. */
export function parseLink(url) {
  const route = LINK_PREFIX.test(url) && findRoute(url);
  if (!route) {
    return null;
  }
  const {name, params: {organization, ...values} = {}} = route;
  const organizationId =
    typeof organization === 'string' ? organization : undefined;
  const paramName = PARAM_NAMES[name];
  if (!paramName) {
    const params = name === 'Home' ? {screen: 'Feed'} : undefined;
    return {name, params, organizationId};
  }
  const value = values[paramName];
  return typeof value === 'string'
    ? {name, params: {[paramName]: value}, organizationId}
    : null;
}

/** A switch of organization needs the user's memberships. */
function openAfterSignIn(route) {
  const unsubscribe = useSessionStore.subscribe(({user}) => {
    if (user) {
      unsubscribe();
      openRoute(route);
    }
  });
}

function openLink(url) {
  const route = parseLink(url);
  if (route?.organizationId && !useSessionStore.getState().user) {
    openAfterSignIn(route);
  } else if (route) {
    openRoute(route);
  }
}

/**
 * The container's `linking` prop is not used: the container remounts on sign-in
 * and on a switch of organization, and would open the launch URL each time.
 *
 * @returns {() => void} Unsubscribes.
 */
export function subscribeToLinks() {
  Linking.getInitialURL().then(openLink);
  const listener = Linking.addEventListener('url', ({url}) => openLink(url));
  return () => listener.remove();
}
