import {hashKey, useMutation} from '@tanstack/react-query';
import {randomUUID} from 'expo-crypto';
import {useCallback, useRef, useState} from 'react';
import {getErrorCode} from '../utils/errors';

/** The attempts to store one record. `created` is what an unanswered attempt stored. */
function createSubmission() {
  return {idempotencyKey: randomUUID(), created: null};
}

async function sendSubmission(submission, variables, {mutationFn, amend}) {
  const sendAsNew = () => {
    Object.assign(submission, createSubmission());
    return mutationFn(variables, submission.idempotencyKey);
  };
  if (!submission.created) {
    try {
      return await mutationFn(variables, submission.idempotencyKey);
    } catch (error) {
      if (getErrorCode(error) !== 'idempotency_key_reused') {
        throw error;
      }
      submission.created = error.response.data.original_response;
    }
  }
  return amend && submission.created
    ? amend(submission.created, variables, sendAsNew)
    : sendAsNew();
}

/**
 * Like `useMutation`, for a write that must not happen twice. A call that repeats
 * a running one joins it, and `mutationFn(variables, idempotencyKey)` gets the
 * same key until it succeeds.
 *
 * If the server stored an unanswered attempt and the user has edited the form
 * since, `amend(created, variables, sendAsNew)` updates what was stored. Without
 * `amend`, the edited request is sent as a new one.
 */
export function useSubmit({mutationFn, amend, ...options}) {
  const submission = useRef(null);
  const [runningCalls] = useState(() => new Map());
  const mutation = useMutation({
    ...options,
    async mutationFn(variables) {
      submission.current ??= createSubmission();
      const result = await sendSubmission(submission.current, variables, {
        mutationFn,
        amend,
      });
      submission.current = null;
      return result;
    },
  });
  const startCall = mutation.mutateAsync;

  const mutateAsync = useCallback(
    (variables, callbacks) => {
      const hash = hashKey([variables]);
      if (!runningCalls.has(hash)) {
        const call = startCall(variables, callbacks);
        runningCalls.set(
          hash,
          call.finally(() => runningCalls.delete(hash)),
        );
      }
      return runningCalls.get(hash);
    },
    [runningCalls, startCall],
  );
  const mutate = useCallback(
    (variables, callbacks) => {
      // The failure is in the mutation's state.
      mutateAsync(variables, callbacks).catch(() => {});
    },
    [mutateAsync],
  );

  return {...mutation, mutate, mutateAsync};
}
