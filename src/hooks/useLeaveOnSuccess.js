import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {showToast} from '../stores/toastStore';

/**
 * Shows `message` and closes the screen once `mutation` succeeds. Unlike
 * `onSuccess`, an effect runs after a `DiscardGuard` has been disabled.
 */
export function useLeaveOnSuccess({isSuccess}, message) {
  const navigation = useNavigation();
  useEffect(() => {
    if (isSuccess) {
      showToast({message});
      navigation.goBack();
    }
  }, [isSuccess, message, navigation]);
}
