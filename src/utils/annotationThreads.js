/** @typedef {import('../api/schema').AnnotationThread} AnnotationThread */

/** @param {AnnotationThread[]} threads */
export function findAnnotation(threads, id) {
  return threads
    .flatMap(thread => [thread, ...thread.replies])
    .find(annotation => annotation.id === id);
}

export function hasAnnotation(threads, id) {
  return Boolean(findAnnotation(threads, id));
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
