/** @typedef {import('../api/schema').AnnotationThread} AnnotationThread */

/** @param {AnnotationThread[]} threads */
export function hasAnnotation(threads, id) {
  return threads.some(
    thread => thread.id === id || thread.replies.some(reply => reply.id === id),
  );
}

/** Returns `threads` with `reply` at the end of its thread, if that is among them. */
export function appendReply(threads, reply) {
  return threads.map(thread =>
    thread.id === reply.parent_id
      ? {...thread, replies: [...thread.replies, reply]}
      : thread,
  );
}

export function prependThread(threads, annotation) {
  return [{...annotation, replies: []}, ...threads];
}
