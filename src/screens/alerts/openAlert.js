import i18n from '../../locales';
import {openRoute} from '../../navigation/openRoute';
import {addOpenedAlert} from '../../stores/openedAlertsStore';
import {showToast} from '../../stores/toastStore';

function getTargetRoute({kind, target_id, opportunity_id}) {
  if (opportunity_id) {
    return {name: 'OpportunityDetail', params: {opportunityId: opportunity_id}};
  }
  // A push that stands for several alerts has no single target.
  if (!target_id) {
    return {name: 'Alerts'};
  }
  return kind === 'doc_expiry'
    ? {name: 'DocumentDetail', params: {documentId: target_id}}
    : {name: 'NoticeDetail', params: {noticeId: target_id}};
}

/** Marks `alert` as read and opens its target, in the alert's organization. */
export function openAlert(queryClient, alert, originName) {
  // The alert reports a change that a cached copy of its target may lack.
  queryClient.invalidateQueries({refetchType: 'none'});
  const route = {
    ...getTargetRoute(alert),
    organizationId: alert.org_id,
    originName,
  };
  if (!openRoute(route)) {
    showToast({message: i18n.t('errors.organization_not_found')});
  } else if (alert.id && !alert.read) {
    addOpenedAlert(alert.id);
  }
}
