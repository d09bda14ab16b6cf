import {useServices} from '../services/ServicesContext';
import {usePermission} from './usePermission';

/** `requestPermission` prompts only while `permission` is undetermined. */
export function usePushPermission() {
  const {push} = useServices();
  return usePermission({
    name: 'push',
    getState: push.permissionState,
    request: push.register,
  });
}
