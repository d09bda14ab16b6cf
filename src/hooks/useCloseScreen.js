import {CommonActions, useNavigation, useRoute} from '@react-navigation/native';
import {useCallback} from 'react';

/** Returns a function that closes this screen, even if another has opened above it. */
export function useCloseScreen() {
  const navigation = useNavigation();
  const {key} = useRoute();
  return useCallback(() => {
    // Without a target, the action closes the top screen.
    const target = navigation.isFocused()
      ? undefined
      : navigation.getState().key;
    navigation.dispatch({...CommonActions.goBack(), source: key, target});
  }, [key, navigation]);
}
