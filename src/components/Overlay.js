import {useLayoutEffect} from 'react';
import {Keyboard} from 'react-native';
import {Portal} from 'react-native-paper';
import {registerOverlay} from '../stores/overlayStore';

/**
 * Renders modal content above the screens. Props cross the portal one render
 * late, which resets a text input's cursor and its pending accent: keep the
 * state of typed text in a component inside the overlay, as `TextField` does.
 */
export default function Overlay({children}) {
  // The screen's keyboard would cover the overlay. A layout effect runs before
  // the portal mounts, so an `autoFocus` field in the overlay keeps its focus.
  useLayoutEffect(() => {
    Keyboard.dismiss();
    return registerOverlay();
  }, []);

  return <Portal>{children}</Portal>;
}
