import {discardUserMutations, useUnsentCount} from './mutationQueue';
import {discardUserUploads, usePendingUploadCount} from './uploadList';

/** Counts the user's moves, annotations and uploads that only this phone has. */
export function useUnsentWorkCount() {
  return useUnsentCount() + usePendingUploadCount();
}

export async function discardUnsentWork(files) {
  await Promise.all([discardUserMutations(), discardUserUploads(files)]);
}
