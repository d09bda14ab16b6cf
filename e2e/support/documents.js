import moment from 'moment';
import {formatPncpTime} from './factories';
import {getButton} from './locators';

const MEGABYTE = 1024 * 1024;

/** Returns the Brasília date `dayCount` days from today, as YYYY-MM-DD. */
export function formatDateInDays(dayCount) {
  return formatPncpTime({days: dayCount}).slice(0, 10);
}

export function countDaysUntil(day) {
  return moment.utc(day).diff(moment.utc(formatDateInDays(0)), 'days');
}

/** A file that the server accepts as a PDF, and that has no page or text. */
export function buildPdfFile({name = 'certidao.pdf', megabytes = 0.1} = {}) {
  const buffer = Buffer.alloc(Math.round(megabytes * MEGABYTE), ' ');
  buffer.write('%PDF-1.7\n');
  return {name, mimeType: 'application/pdf', buffer};
}

/** A document of the seed's main company, dated by the day that the run started. */
export async function fetchSeedDocument(server, subtype) {
  const {api} = await server.signIn('owner@example.com');
  const {data: page} = await api.get('/documents');
  return page.items.find(document => document.subtype === subtype);
}

/** Downloads the readable certificate of that document. */
export async function fetchSeedCertificate(server, subtype) {
  const {id} = await fetchSeedDocument(server, subtype);
  const {api} = await server.signIn('owner@example.com');
  const {data: buffer} = await api.get(`/documents/${id}/file`, {
    responseType: 'arraybuffer',
  });
  return {name: `certidao-${subtype}.pdf`, mimeType: 'application/pdf', buffer};
}

async function postDocument(account, path, fields) {
  const parts = {
    file: new Blob([buildPdfFile().buffer]),
    type: 'tax_certificate',
    subtype: 'federal',
    title: 'Certidão federal',
    issued_at: formatDateInDays(-170),
    ...fields,
  };
  const form = new FormData();
  Object.entries(parts).forEach(([name, value]) => form.append(name, value));
  const {data} = await account.api.post(path, form);
  return data;
}

export function createDocument(account, fields) {
  return postDocument(account, '/documents', fields);
}

export function renewDocument(account, documentId, fields) {
  return postDocument(account, `/documents/${documentId}/file`, fields);
}

/** Fills the open document form as a CNDT issued yesterday, without a file. */
export async function fillDocumentFields({app, page}) {
  await getButton(page, 'Tipo de documento').click();
  await page.getByRole('radio', {name: 'CNDT'}).click();
  await getButton(page, 'Emissão').click();
  await app.pickDate(formatDateInDays(-1));
  await getButton(page, 'Validade').click();
  await app.pickDate(formatDateInDays(179));
}
