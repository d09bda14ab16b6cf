import {create} from 'zustand';

/**
 * The alerts that the user opened and the server has not yet marked as read.
 * This outlives the query cache, since opening an alert can switch organization.
 */
export const useOpenedAlertsStore = create(() => ({alertIds: []}));

export function addOpenedAlert(alertId) {
  useOpenedAlertsStore.setState(({alertIds}) => ({
    alertIds: [...new Set([...alertIds, alertId])],
  }));
}

export function removeOpenedAlert(alertId) {
  useOpenedAlertsStore.setState(({alertIds}) => ({
    alertIds: alertIds.filter(id => id !== alertId),
  }));
}
