import {formatDate} from '../../utils/dates';
import {isCertificate} from './documentKinds';

/** By a document's expiry status or a checklist line's state. */
export const STATE_STYLES = {
  valid: {tone: 'success', icon: 'checkmark-circle-outline'},
  unknown_validity: {tone: 'warning', icon: 'help-circle-outline'},
  expiring_soon: {tone: 'warning', icon: 'time-outline'},
  expires_before_deadline: {tone: 'warning', icon: 'warning-outline'},
  expired: {tone: 'error', icon: 'alert-circle-outline'},
  missing: {tone: 'error', icon: 'close-circle-outline'},
  superseded: {tone: 'neutral', icon: 'archive-outline'},
};

export function getDocumentState({is_superseded, status}) {
  return is_superseded ? 'superseded' : status;
}

export function getStateLabel(t, state, kind) {
  // In Portuguese, a certificate is feminine and a document masculine.
  return t(`vault:states.${state}`, {
    context: isCertificate(kind) ? 'certificate' : undefined,
  });
}

export function describeExpiry(t, {expires_at, status}) {
  if (!expires_at) {
    return t('vault:expiry.none');
  }
  return t(status === 'expired' ? 'vault:expiry.past' : 'vault:expiry.until', {
    date: formatDate(expires_at),
  });
}
