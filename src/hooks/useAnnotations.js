import {useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {
  deleteAnnotation,
  fetchAnnotationThreads,
  updateAnnotation,
} from '../api/annotationsApi';
import {ANNOTATIONS_KEY} from '../api/queryKeys';
import {
  discardMutation,
  enqueueMutation,
  useQueuedMutations,
} from '../offline/mutationQueue';
import {
  appendReply,
  findAnnotation,
  hasAnnotation,
  prependThread,
} from '../utils/annotationThreads';
import {useNotice} from './useNotices';
import {usePagedQuery} from './usePagedQuery';
import {useCurrentUser} from './useSession';
import {useSubmit} from './useSubmit';

function buildUnsentAnnotation({id, payload, createdAt, error}, user) {
  return {
    ...payload.request,
    id,
    notice_id: payload.noticeId,
    attachment_title: payload.attachmentTitle,
    author_id: user.id,
    author_name: user.name,
    created_at: createdAt,
    isUnsent: true,
    refusal: error,
  };
}

// A reply whose thread is not loaded is shown alone, so that its text stays visible.
function insertUnsentAnnotation(threads, annotation) {
  return hasAnnotation(threads, annotation.parent_id)
    ? appendReply(threads, annotation)
    : prependThread(threads, annotation);
}

function useStoredThreads(noticeId, options) {
  return usePagedQuery({
    ...options,
    queryKey: [...ANNOTATIONS_KEY, noticeId],
    fetchPage: ({cursor, signal}) =>
      fetchAnnotationThreads(noticeId, cursor, signal),
    meta: {persist: true},
  });
}

/** Returns the server's current copy of `annotation`, which can be undefined. */
export function useCurrentAnnotation(noticeId, annotation) {
  const {items} = useStoredThreads(noticeId, {enabled: Boolean(annotation)});
  return annotation && (findAnnotation(items, annotation.id) ?? annotation);
}

/** `items` and `annotationCount` include the annotations in the offline queue. */
export function useAnnotationThreads(noticeId) {
  const user = useCurrentUser();
  const entries = useQueuedMutations('annotation');
  const query = useStoredThreads(noticeId);
  const storedThreads = query.items;
  const storedCount = query.data?.pages[0].annotation_count ?? 0;

  const threadsWithUnsent = useMemo(() => {
    const unsentAnnotations = entries
      .filter(
        ({id, payload}) =>
          payload.noticeId === noticeId && !hasAnnotation(storedThreads, id),
      )
      .map(entry => buildUnsentAnnotation(entry, user));
    return {
      items: unsentAnnotations.reduce(insertUnsentAnnotation, storedThreads),
      annotationCount: storedCount + unsentAnnotations.length,
    };
  }, [entries, noticeId, storedCount, storedThreads, user]);

  return {...query, ...threadsWithUnsent};
}

/** `mutate(request)` succeeds once the annotation is stored in the offline queue. */
export function useCreateAnnotation(noticeId, noticeTitle) {
  const {data: notice} = useNotice(noticeId);
  return useSubmit({
    mutationFn: request =>
      enqueueMutation({
        kind: 'annotation',
        payload: {
          request,
          noticeId,
          noticeTitle,
          attachmentTitle: notice?.attachments.find(
            ({id}) => id === request.attachment_id,
          )?.title,
        },
      }),
  });
}

function useAnnotationMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useSubmit({
    mutationFn,
    onSuccess: () => queryClient.invalidateQueries({queryKey: ANNOTATIONS_KEY}),
  });
}

export function useUpdateAnnotation(annotationId) {
  return useAnnotationMutation(edit => updateAnnotation(annotationId, edit));
}

export function useDeleteAnnotation() {
  return useAnnotationMutation(({id, isUnsent}) =>
    isUnsent ? discardMutation(id) : deleteAnnotation(id),
  );
}
