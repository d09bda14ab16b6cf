import {randomUUID} from 'expo-crypto';
import {useMemo} from 'react';
import {create} from 'zustand';
import {useSessionStore} from '../stores/sessionStore';
import {getDatabase} from './database';

/**
 * @typedef {object} QueuedMutation
 * @property {string} id Sent to the server, which ignores a repeated id.
 * @property {string} userId
 * @property {string} organizationId
 * @property {'move' | 'annotation' | 'priceSheet'} kind
 * @property {object} payload
 * @property {string} createdAt ISO 8601, by the phone's clock.
 * @property {{response: {status: number, data: object}} | null} error The
 *   server's refusal, or null while the mutation is pending.
 */

/** A copy of the table, oldest row first. It changes only after the table has. */
export const useQueueStore = create(() => ({entries: []}));

function setEntries(getEntries) {
  useQueueStore.setState(({entries}) => ({entries: getEntries(entries)}));
}

function parseRow(row) {
  return {
    id: row.id,
    userId: row.user_id,
    organizationId: row.organization_id,
    kind: row.kind,
    payload: JSON.parse(row.payload),
    createdAt: row.created_at,
    error: JSON.parse(row.error),
  };
}

export async function restoreMutationQueue() {
  const rows = await getDatabase().getAllAsync(
    'SELECT * FROM queued_mutations ORDER BY sequence',
  );
  setEntries(() => rows.map(parseRow));
}

/** Stores a mutation of the active user and organization. */
export async function enqueueMutation({kind, payload}) {
  const {userId, organizationId} = useSessionStore.getState();
  const id = randomUUID();
  const createdAt = new Date().toISOString();
  await getDatabase().runAsync(
    `INSERT INTO queued_mutations
       (id, user_id, organization_id, kind, payload, created_at)
     VALUES (?, ?, ?, ?, ?, ?)`,
    [id, userId, organizationId, kind, JSON.stringify(payload), createdAt],
  );
  const entry = {
    id,
    userId,
    organizationId,
    kind,
    payload,
    createdAt,
    error: null,
  };
  setEntries(entries => [...entries, entry]);
  return entry;
}

async function setMutationError(id, error) {
  await getDatabase().runAsync(
    'UPDATE queued_mutations SET error = ? WHERE id = ?',
    [error && JSON.stringify(error), id],
  );
  setEntries(entries =>
    entries.map(entry => (entry.id === id ? {...entry, error} : entry)),
  );
}

export function markMutationRefused(id, {response: {status, data}}) {
  return setMutationError(id, {response: {status, data}});
}

export function retryMutation(id) {
  return setMutationError(id, null);
}

/** Sends a refused entry again as if it were made now, after every other entry. */
export async function requeueMutation(id, payload) {
  await getDatabase().runAsync(
    `UPDATE queued_mutations
     SET sequence = (SELECT max(sequence) + 1 FROM queued_mutations),
         payload = ?, created_at = ?, error = NULL
     WHERE id = ?`,
    [JSON.stringify(payload), new Date().toISOString(), id],
  );
  await restoreMutationQueue();
}

/** `onDeleted` runs in the same tick as the store update, so both render at once. */
export async function discardMutation(id, onDeleted) {
  await getDatabase().runAsync('DELETE FROM queued_mutations WHERE id = ?', [
    id,
  ]);
  setEntries(entries => entries.filter(entry => entry.id !== id));
  onDeleted?.();
}

export async function discardUserMutations() {
  const {userId} = useSessionStore.getState();
  await getDatabase().runAsync(
    'DELETE FROM queued_mutations WHERE user_id = ?',
    [userId],
  );
  setEntries(entries => entries.filter(entry => entry.userId !== userId));
}

export function findNextMutation() {
  const {userId} = useSessionStore.getState();
  return useQueueStore
    .getState()
    .entries.find(entry => entry.userId === userId && !entry.error);
}

/** @returns {QueuedMutation[]} The user's entries in every organization. */
export function useUserMutations() {
  const userId = useSessionStore(state => state.userId);
  const entries = useQueueStore(state => state.entries);
  return useMemo(
    () => entries.filter(entry => entry.userId === userId),
    [entries, userId],
  );
}

/** @returns {QueuedMutation[]} The active organization's entries of `kind`. */
export function useQueuedMutations(kind) {
  const organizationId = useSessionStore(state => state.organizationId);
  const entries = useUserMutations();
  return useMemo(
    () =>
      entries.filter(
        entry => entry.organizationId === organizationId && entry.kind === kind,
      ),
    [entries, kind, organizationId],
  );
}

/** Like `useQueuedMutations`, without the refused entries. */
export function usePendingMutations(kind) {
  const entries = useQueuedMutations(kind);
  return useMemo(() => entries.filter(entry => !entry.error), [entries]);
}

export function useUnsentCount() {
  return useUserMutations().length;
}
