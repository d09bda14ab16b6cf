/**
 * Dates a request that was queued at `createdAt`. The server uses only the
 * difference of the two times, so a wrong clock cancels out.
 */
export function getQueueTimes(createdAt) {
  return {acted_at: createdAt, sent_at: new Date().toISOString()};
}
