import {useEffect} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Replaces the back button's default action while the component is mounted. */
export function useAndroidBackButton(onPress) {
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      onPress();
      return true;
    });
    return () => listener.remove();
  }, [onPress]);
}
