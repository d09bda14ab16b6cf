import {useMutation} from '@tanstack/react-query';
import {useEffect, useState} from 'react';
import {registerDevice} from '../api/alertsApi';
import {useServices} from '../services/ServicesContext';
import {useSessionStore} from '../stores/sessionStore';
import {useIsOnline} from './useIsOnline';
import {usePushPermission} from './usePushPermission';

/** Keeps the server's copy of the push token current. It never prompts. */
export function useDeviceRegistration() {
  const {push} = useServices();
  const {permission, requestPermission} = usePushPermission();
  const [{token, platform}, setDevice] = useState({});
  const isOnline = useIsOnline();
  const refreshToken = useSessionStore(state => state.tokens?.refresh_token);
  const {mutate} = useMutation({mutationFn: registerDevice});

  useEffect(() => push.onToken(setDevice), [push]);

  useEffect(() => {
    if (permission === 'granted') {
      requestPermission();
    }
  }, [permission, requestPermission]);

  // The server binds the token to a sign-in, so a new refresh token registers it
  // again. That also repairs a registration that failed.
  useEffect(() => {
    if (token && isOnline && refreshToken) {
      mutate({token, platform});
    }
  }, [isOnline, mutate, platform, refreshToken, token]);
}
