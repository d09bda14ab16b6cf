import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {fetchAlertPreferences, setAlertPreference} from '../api/alertsApi';
import {ALERT_PREFERENCES_KEY} from '../api/queryKeys';

export function useAlertPreferences() {
  return useQuery({
    queryKey: ALERT_PREFERENCES_KEY,
    queryFn: fetchAlertPreferences,
    // The preferences can have changed under another organization's cache.
    refetchOnMount: 'always',
    meta: {persist: true},
  });
}

/** Takes `{kind, isEnabled}`. */
export function useSetAlertPreference() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: setAlertPreference,
    // Sends quick taps in order.
    scope: {id: 'alertPreferences'},
    onSuccess: () =>
      queryClient.invalidateQueries({queryKey: ALERT_PREFERENCES_KEY}),
  });
}
