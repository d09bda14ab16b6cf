import {useEffect, useEffectEvent} from 'react';
import {BackHandler, Platform} from 'react-native';

/** Replaces the back button's default action while the component is mounted. */
export function useAndroidBackButton(onPress) {
  // The latest listener runs first, so a sheet that subscribed again on a render
  // would close before a sheet that is open above it.
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => listener.remove();
  }, []);
}
