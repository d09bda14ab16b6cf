import {createAnnotation} from '../api/annotationsApi';
import {ANNOTATIONS_KEY} from '../api/queryKeys';
import {getQueueTimes} from '../api/queueTimes';
import {
  appendReply,
  hasAnnotation,
  prependThread,
} from '../utils/annotationThreads';
import {retryMutation} from './mutationQueue';

function insertIntoPages(data, annotation) {
  if (
    !data ||
    data.pages.some(page => hasAnnotation(page.items, annotation.id))
  ) {
    return data;
  }
  const pages = data.pages.map((page, index) => ({
    ...page,
    annotation_count: page.annotation_count + 1,
    items:
      index === 0 && !annotation.parent_id
        ? prependThread(page.items, annotation)
        : appendReply(page.items, annotation),
  }));
  return {...data, pages};
}

/** @type {import('./mutationHandlers').MutationHandler} */
export default {
  send({id, organizationId, createdAt, payload}) {
    return createAnnotation(
      payload.noticeId,
      {...payload.request, ...getQueueTimes(createdAt), id},
      organizationId,
    );
  },

  onSent(queryClient, annotation, {payload}) {
    queryClient.setQueryData([...ANNOTATIONS_KEY, payload.noticeId], data =>
      insertIntoPages(data, annotation),
    );
    queryClient.invalidateQueries({queryKey: ANNOTATIONS_KEY});
  },

  resend: ({id}) => retryMutation(id),

  describe({payload}) {
    return {
      title: payload.noticeTitle,
      text: payload.request.body,
      route: {
        name: 'NoticeDetail',
        params: {noticeId: payload.noticeId, tab: 'notes'},
      },
    };
  },
};
