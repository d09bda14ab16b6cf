import {formatDate, getDaysUntil} from '../../utils/dates';
import {getKind, isCertificate} from './documentKinds';

const EXPIRY_WARNING_DAYS = 30;
const UNDATED_CERTIFICATE_DAYS = 30;

/** By a document's expiry status or a checklist line's state. */
export const STATE_STYLES = {
  valid: {tone: 'success', icon: 'checkmark-circle-outline'},
  unknown_validity: {tone: 'warning', icon: 'help-circle-outline'},
  expiring_soon: {tone: 'warning', icon: 'time-outline'},
  expires_before_deadline: {tone: 'warning', icon: 'warning-outline'},
  expired: {tone: 'error', icon: 'alert-circle-outline'},
  missing: {tone: 'error', icon: 'close-circle-outline'},
  positive: {tone: 'error', icon: 'alert-circle-outline'},
  other_company: {tone: 'error', icon: 'alert-circle-outline'},
  queued: {tone: 'neutral', icon: 'cloud-upload-outline'},
  superseded: {tone: 'neutral', icon: 'archive-outline'},
};

/** The server's status, advanced to today, since a cached one can be days old. */
export function getExpiryStatus({expires_at, status}) {
  if (!expires_at || status === 'expired') {
    return status;
  }
  const dayCount = getDaysUntil(expires_at);
  if (dayCount < 0) {
    return 'expired';
  }
  return dayCount <= EXPIRY_WARNING_DAYS ? 'expiring_soon' : status;
}

/** Returns the state of a certificate that no agency accepts, or null. */
export function getFlag({is_positive, other_cnpj}) {
  if (other_cnpj) {
    return 'other_company';
  }
  return is_positive ? 'positive' : null;
}

export function getDocumentState(document) {
  if (document.is_superseded) {
    return 'superseded';
  }
  const exceedsUndatedMaxAge =
    !document.expires_at &&
    isCertificate(getKind(document)) &&
    getDaysUntil(document.issued_at) < -UNDATED_CERTIFICATE_DAYS;
  return (
    getFlag(document) ??
    (exceedsUndatedMaxAge ? 'unknown_validity' : getExpiryStatus(document))
  );
}

export function getStateLabel(t, state, kind) {
  // In Portuguese, a certificate is feminine and a document masculine.
  return t(`vault:states.${state}`, {
    context: isCertificate(kind) ? 'certificate' : undefined,
  });
}

export function describeExpiry(t, document) {
  const {expires_at} = document;
  if (!expires_at) {
    return t('vault:expiry.none');
  }
  return t(
    getExpiryStatus(document) === 'expired'
      ? 'vault:expiry.past'
      : 'vault:expiry.until',
    {
      date: formatDate(expires_at),
    },
  );
}
