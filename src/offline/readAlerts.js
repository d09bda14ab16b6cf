import {focusManager, onlineManager} from '@tanstack/react-query';
import {create} from 'zustand';
import {markAlertRead} from '../api/alertsApi';
import {useSessionStore} from '../stores/sessionStore';
import {isRefusal} from '../utils/refusals';
import {logStorageError} from './database';
import {readPreference, writePreference} from './preferences';

const MAX_SENT_COUNT = 200;
const RETRY_INTERVAL_MS = 60_000;
const EMPTY_STATE = {userId: null, unsentIds: [], sentIds: []};

/**
 * The alerts that the user opened on this phone. Sent ids are kept too, because
 * each organization's cache has its own, possibly older, copy of the inbox.
 */
export const useReadAlertsStore = create(() => EMPTY_STATE);

let isSending = false;

useSessionStore.subscribe((state, previousState) => {
  if (state.userId !== previousState.userId) {
    useReadAlertsStore.setState(EMPTY_STATE);
  }
});

function getPreferenceKey(userId) {
  return `readAlerts:${userId}`;
}

/** Applies `getChanges` to the signed-in user's ids, loading them first if needed. */
async function updateIds(getChanges) {
  const {userId} = useSessionStore.getState();
  const isLoaded = () => useReadAlertsStore.getState().userId === userId;
  if (!isLoaded()) {
    const storedState = await readPreference(getPreferenceKey(userId));
    if (!isLoaded()) {
      useReadAlertsStore.setState({...EMPTY_STATE, ...storedState, userId});
    }
  }
  if (getChanges) {
    useReadAlertsStore.setState(getChanges);
    await writePreference(
      getPreferenceKey(userId),
      useReadAlertsStore.getState(),
    );
  }
}

export function addReadAlert(alertId) {
  updateIds(({unsentIds}) => ({
    unsentIds: [...new Set([...unsentIds, alertId])],
  })).catch(logStorageError);
}

async function sendRead(alertId) {
  try {
    await markAlertRead(alertId);
  } catch (error) {
    if (!isRefusal(error)) {
      throw error;
    }
  }
  await updateIds(({unsentIds, sentIds}) => ({
    unsentIds: unsentIds.filter(id => id !== alertId),
    sentIds: [...sentIds, alertId].slice(-MAX_SENT_COUNT),
  }));
}

async function sendUnsentReads() {
  if (isSending) {
    return;
  }
  isSending = true;
  const getNextId = () => useReadAlertsStore.getState().unsentIds[0];
  try {
    await updateIds();
    while (onlineManager.isOnline() && getNextId()) {
      await sendRead(getNextId());
    }
  } catch {
    // The id stays unsent until the next trigger.
  } finally {
    isSending = false;
  }
}

/**
 * Marks the opened alerts as read on the server, and calls `onSent` after each.
 *
 * @returns {() => void} Stops sending.
 */
export function startReadSender(onSent) {
  const timer = setInterval(sendUnsentReads, RETRY_INTERVAL_MS);
  const unsubscribers = [
    () => clearInterval(timer),
    onlineManager.subscribe(sendUnsentReads),
    focusManager.subscribe(sendUnsentReads),
    useReadAlertsStore.subscribe((state, previousState) => {
      if (state.unsentIds.length < previousState.unsentIds.length) {
        onSent();
      }
      sendUnsentReads();
    }),
  ];
  sendUnsentReads();
  return () => unsubscribers.forEach(unsubscribe => unsubscribe());
}
