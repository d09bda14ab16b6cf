import {openRoute} from '../../navigation/openRoute';
import {invalidateChangingQueries} from '../../offline/invalidation';
import {addReadAlert} from '../../offline/readAlerts';

function getTargetRoute({kind, target_id, opportunity_id, attachment_id}) {
  if (opportunity_id) {
    const tab = kind === 'task' ? 'tasks' : undefined;
    return {
      name: 'OpportunityDetail',
      params: {opportunityId: opportunity_id, tab},
    };
  }
  // A push that groups several alerts has no single target.
  if (!target_id) {
    return {name: 'Alerts'};
  }
  if (attachment_id) {
    return {
      name: 'AttachmentViewer',
      params: {noticeId: target_id, attachmentId: attachment_id},
    };
  }
  if (kind === 'new_file') {
    return {name: 'NoticeDetail', params: {noticeId: target_id, tab: 'files'}};
  }
  return kind === 'doc_expiry'
    ? {name: 'DocumentDetail', params: {documentId: target_id}}
    : {name: 'NoticeDetail', params: {noticeId: target_id}};
}

/** Marks `alert` as read and opens its target, in the alert's organization. */
export function openAlert(queryClient, alert, originName) {
  // The alert reports a change that a cached copy of its target may lack.
  invalidateChangingQueries(queryClient, {refetchType: 'none'});
  const route = {
    ...getTargetRoute(alert),
    organizationId: alert.org_id,
    originName,
  };
  openRoute(route, () => {
    if (alert.id && !alert.read) {
      addReadAlert(alert.id);
    }
  });
}
