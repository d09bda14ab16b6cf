import {focusManager, onlineManager} from '@tanstack/react-query';
import {getErrorStatus} from '../utils/errors';
import {isRefusal} from '../utils/refusals';
import {MUTATION_HANDLERS} from './mutationHandlers';
import {
  discardMutation,
  findNextMutation,
  markMutationRefused,
  useQueueStore,
} from './mutationQueue';

const FIRST_RETRY_DELAY_MS = 1000;
const MAX_RETRY_DELAY_MS = 60_000;
const MAX_SERVER_ERROR_COUNT = 5;

// The state outlives a listener, because a request can outlast an organization switch.
let listener = null;
let isSending = false;
let failureCount = 0;
let serverErrorCount = 0;
let retryTimer;

function resetFailureCounts() {
  failureCount = 0;
  serverErrorCount = 0;
}

/** Resolves once `entry` is sent or refused, and rejects if it must be retried. */
async function sendEntry(entry) {
  try {
    const result = await MUTATION_HANDLERS[entry.kind].send(entry);
    await discardMutation(entry.id, () => listener?.onSent(entry, result));
  } catch (error) {
    if (getErrorStatus(error) === 500) {
      serverErrorCount += 1;
    }
    // An entry that keeps causing a 500 must not block the queue either.
    if (!isRefusal(error) && serverErrorCount <= MAX_SERVER_ERROR_COUNT) {
      throw error;
    }
    await markMutationRefused(entry.id, error);
    listener?.onRefused(entry, error);
  }
}

async function sendPendingEntries() {
  if (isSending) {
    return;
  }
  isSending = true;
  clearTimeout(retryTimer);
  try {
    while (listener && onlineManager.isOnline() && findNextMutation()) {
      await sendEntry(findNextMutation());
      resetFailureCounts();
    }
  } catch {
    scheduleRetry();
  } finally {
    isSending = false;
  }
}

function scheduleRetry() {
  if (listener) {
    const delayMs = Math.min(
      FIRST_RETRY_DELAY_MS * 2 ** failureCount,
      MAX_RETRY_DELAY_MS,
    );
    failureCount += 1;
    retryTimer = setTimeout(sendPendingEntries, delayMs);
  }
}

/**
 * Sends the signed-in user's pending mutations one at a time, oldest first.
 *
 * @param {{onSent: Function, onRefused: Function}} newListener
 * @returns {() => void} Stops sending.
 */
export function startQueueSender(newListener) {
  listener = newListener;
  resetFailureCounts();
  const unsubscribers = [
    useQueueStore.subscribe(sendPendingEntries),
    onlineManager.subscribe(sendPendingEntries),
    focusManager.subscribe(sendPendingEntries),
  ];
  sendPendingEntries();
  return () => {
    listener = null;
    clearTimeout(retryTimer);
    unsubscribers.forEach(unsubscribe => unsubscribe());
  };
}
