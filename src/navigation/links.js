import {getStateFromPath} from '@react-navigation/native';
import {Linking} from 'react-native';
import {openRoute} from './openRoute';

const LINK_PREFIX = /^(certame:\/\/|https?:\/\/[^/]+\/)/;
const LINK_CONFIG = {
  screens: {
    MagicLink: 'magic-link',
    ResetPassword: 'reset-password',
    VerifyEmail: 'verify-email',
    Invitation: 'invitation',
    NoticeDetail: 'notices/:noticeId',
  },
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

/** Returns the `{name, params}` that `url` opens, or null for any other URL. */
export function parseLink(url) {
  const route = LINK_PREFIX.test(url) && findRoute(url);
  if (!route) {
    return null;
  }
  const paramName = route.name === 'NoticeDetail' ? 'noticeId' : 'token';
  const value = route.params?.[paramName];
  return typeof value === 'string'
    ? {name: route.name, params: {[paramName]: value}}
    : null;
}

function openLink(url) {
  const route = parseLink(url);
  if (route) {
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
