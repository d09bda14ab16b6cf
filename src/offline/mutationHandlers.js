import {getErrorMessage} from '../utils/errors';
import annotationHandler from './annotationHandler';
import moveHandler from './moveHandler';
import sheetHandler from './sheetHandler';

/**
 * @typedef {object} MutationHandler
 * @property {(entry: object) => Promise<object>} send
 * @property {(queryClient: object, result: object, entry: object) => void} onSent
 *   Writes `result` to the cache. Called only for the active organization.
 * @property {(queryClient: object) => void} [onRefused]
 * @property {(entry: object) => Promise<void>} resend Queues a refused entry again.
 * @property {(entry: object) => {title: string, text: string, route: object}} describe
 * @property {(error: object) => string} [describeError] Explains a refusal.
 */

/** @type {Record<string, MutationHandler>} */
export const MUTATION_HANDLERS = {
  move: moveHandler,
  annotation: annotationHandler,
  priceSheet: sheetHandler,
};

export function describeRefusal({kind}, error) {
  const {describeError} = MUTATION_HANDLERS[kind];
  return describeError ? describeError(error) : getErrorMessage(error, 'board');
}
