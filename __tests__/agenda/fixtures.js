import {ISO_DATE_FORMAT, toBrasiliaTime} from '../../src/utils/dates';
import {ORGANIZATION} from '../support';

export const CLIENT = {
  ...ORGANIZATION,
  id: 'client',
  legal_name: 'Boa Vista Ltda',
};

export function buildEntry(
  title,
  {dayOffset = 0, organization = ORGANIZATION} = {},
) {
  return {
    id: title,
    kind: 'document_expiry',
    org_id: organization.id,
    legal_name: organization.legal_name,
    title,
    due_date: toBrasiliaTime().add(dayOffset, 'days').format(ISO_DATE_FORMAT),
    document_id: 'document',
  };
}
