import {getToday} from '../../utils/dates';
import {getKind, splitKind} from './documentKinds';
import {getExpiryStatus, getFlag} from './documentStates';

const MET_STATES = ['valid', 'expiring_soon'];

export function getLineName(t, {name, requirement}) {
  return name ?? t(`vault:kinds.${requirement}`);
}

/** The route parameters of the form that adds a document for `line`. */
export function buildFormParams({name, requirement}) {
  return {...splitKind(requirement), ...(name && {title: name})};
}

/** The server's state, advanced to today, since a cached one can be days old. */
export function getLineState({state, document, valid_until, max_age_days}) {
  if (!document) {
    return state;
  }
  const flag = getFlag(document);
  if (flag) {
    return flag;
  }
  if (valid_until && valid_until < getToday()) {
    return document.expires_at || max_age_days ? 'expired' : 'unknown_validity';
  }
  return state === 'valid' ? getExpiryStatus(document) : state;
}

export function countPendingLines({is_closed, lines}) {
  return is_closed
    ? 0
    : lines.filter(line => !MET_STATES.includes(getLineState(line))).length;
}

/** Returns the upload that will renew the line's document or give it one. */
export function findLineUpload(line, uploads) {
  const {name, requirement, document, is_document_chosen} = line;
  return uploads.find(({documentId, fields}) => {
    if (documentId || is_document_chosen) {
      return documentId === document?.id;
    }
    return name
      ? fields.title === name
      : requirement !== 'other' &&
          [fields.type, getKind(fields)].includes(requirement);
  });
}
