import {apiClient, NO_ORGANIZATION} from './client';

/** @typedef {import('./schema').AlertResponse} Alert */

/** @returns {Promise<{items: Alert[], next_cursor: string | null}>} */
export async function fetchAlerts(params, signal) {
  const {data} = await apiClient.get('/alerts', {
    ...NO_ORGANIZATION,
    params,
    signal,
  });
  return data;
}

/** @returns {Promise<import('./schema').UnreadAlertCount>} */
export async function fetchUnreadCount({signal}) {
  const {data} = await apiClient.get('/alerts/unread-count', {
    ...NO_ORGANIZATION,
    signal,
  });
  return data;
}

export async function markAlertRead(alertId) {
  await apiClient.post(`/alerts/${alertId}/read`, undefined, NO_ORGANIZATION);
}

export async function markAllAlertsRead() {
  await apiClient.post('/alerts/read', undefined, NO_ORGANIZATION);
}

/** @returns {Promise<import('./schema').AlertPreferences>} */
export async function fetchAlertPreferences({signal}) {
  const {data} = await apiClient.get('/alert-preferences', {
    ...NO_ORGANIZATION,
    signal,
  });
  return data;
}

export async function setAlertPreference({kind, isEnabled}) {
  await apiClient.put(
    `/alert-preferences/${kind}`,
    {is_enabled: isEnabled},
    NO_ORGANIZATION,
  );
}

/** @returns {Promise<import('./schema').DigestPreference>} */
export async function fetchDigestPreference({signal}) {
  const {data} = await apiClient.get('/me/digest', {
    ...NO_ORGANIZATION,
    signal,
  });
  return data;
}

export async function setDigestEnabled(isEnabled) {
  await apiClient.put('/me/digest', {is_enabled: isEnabled}, NO_ORGANIZATION);
}

/** @param {import('./schema').DeviceRequest} device */
export async function registerDevice(device) {
  await apiClient.put('/devices/current', device, NO_ORGANIZATION);
}
