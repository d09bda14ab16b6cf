import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {
  fetchAlertPreferences,
  fetchDigestPreference,
  setAlertPreference,
  setDigestEnabled,
} from '../api/alertsApi';
import {ALERT_PREFERENCES_KEY} from '../api/queryKeys';

const DIGEST_PREFERENCE_KEY = [...ALERT_PREFERENCES_KEY, 'digest'];

function usePreferenceQuery(queryKey, queryFn) {
  return useQuery({
    queryKey,
    queryFn,
    // A preference can have changed under another organization's cache, or from an e-mail.
    staleTime: 0,
    meta: {persist: true},
  });
}

function usePreferenceMutation(queryKey, mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    // Sends quick taps in order.
    scope: {id: 'alertPreferences'},
    onSuccess: () => queryClient.invalidateQueries({queryKey, exact: true}),
  });
}

export function useAlertPreferences() {
  return usePreferenceQuery(ALERT_PREFERENCES_KEY, fetchAlertPreferences);
}

/** Takes `{kind, isEnabled}`. */
export function useSetAlertPreference() {
  return usePreferenceMutation(ALERT_PREFERENCES_KEY, setAlertPreference);
}

export function useDigestPreference() {
  return usePreferenceQuery(DIGEST_PREFERENCE_KEY, fetchDigestPreference);
}

/** Takes whether the digest is to be sent. */
export function useSetDigestEnabled() {
  return usePreferenceMutation(DIGEST_PREFERENCE_KEY, setDigestEnabled);
}

/** False on a server that has no push gateway. */
export function useIsPushAvailable() {
  return useAlertPreferences().data?.is_push_available !== false;
}
