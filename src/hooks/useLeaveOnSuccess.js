import {useEffect} from 'react';
import {showToast} from '../stores/toastStore';
import {useCloseScreen} from './useCloseScreen';

/**
 * Shows `message` and closes the screen once `mutation` succeeds. Unlike
 * `onSuccess`, an effect runs after a `DiscardGuard` has been disabled.
 */
export function useLeaveOnSuccess({isSuccess}, message) {
  const closeScreen = useCloseScreen();
  useEffect(() => {
    if (isSuccess) {
      showToast({message});
      closeScreen();
    }
  }, [isSuccess, message, closeScreen]);
}
