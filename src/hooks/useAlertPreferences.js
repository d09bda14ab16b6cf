import {useMutation, useQuery, useQueryClient} from '@tanstack/react-query';
import {fetchAlertPreferences, setAlertPreference} from '../api/alertsApi';

const PREFERENCES_KEY = ['alertPreferences'];

export function useAlertPreferences() {
  return useQuery({
    queryKey: PREFERENCES_KEY,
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
    onSuccess: () => queryClient.invalidateQueries({queryKey: PREFERENCES_KEY}),
  });
}
