import {getStateFromPath} from '@react-navigation/native';
import {Linking} from 'react-native';
import {openRoute} from './openRoute';

const LINK_PREFIX = /^(certame:\/\/|https?:\/\/[^/]+\/)/;
const LINK_CONFIG = {
  screens: {
    MagicLink: 'magic-link',
    ResetPassword: 'reset-password',
    Invitation: 'invitation',
    NoticeDetail: 'notices/:noticeId',
  },
};

/** Returns the `{name, params}` that `url` opens, or null for any other URL. */
export function parseLink(url) {
  if (!LINK_PREFIX.test(url)) {
    return null;
  }
  try {
    const state = getStateFromPath(url.replace(LINK_PREFIX, ''), LINK_CONFIG);
    const route = state?.routes[0];
    return route?.params ? {name: route.name, params: route.params} : null;
  } catch {
    // The URL has a malformed percent escape.
    return null;
  }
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
