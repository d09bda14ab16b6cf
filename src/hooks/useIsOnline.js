import {onlineManager} from '@tanstack/react-query';
import {useSyncExternalStore} from 'react';

const subscribeToNetwork = listener => onlineManager.subscribe(listener);
const getSnapshot = () => onlineManager.isOnline();

export function useIsOnline() {
  return useSyncExternalStore(subscribeToNetwork, getSnapshot);
}
