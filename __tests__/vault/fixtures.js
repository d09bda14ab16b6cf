import {apiMock, buildPage} from '../support';

export function buildDocument(overrides) {
  return {
    id: 'document-1',
    type: 'tax_certificate',
    subtype: 'federal',
    title: 'Certidão federal',
    file_key: 'organization/file',
    mime: 'application/pdf',
    size_bytes: 2048,
    issued_at: '2020-09-02',
    expires_at: '2029-03-01',
    version_id: 'version-1',
    status: 'valid',
    is_superseded: false,
    ...overrides,
  };
}

export function stubVault(
  documents,
  {freeLimit = null, affectedCounts = {}} = {},
) {
  const counts = {valid: 0, expiring_soon: 0, expired: 0};
  const supersededCounts = {...counts};
  documents.forEach(document => {
    supersededCounts[document.status] += Number(document.is_superseded);
    counts[document.status] += 1;
    apiMock.onGet(`/documents/${document.id}`).reply(200, document);
  });
  apiMock
    .onGet('/documents')
    .reply(({params: {status}}) => [
      200,
      buildPage(
        documents.filter(document => !status || document.status === status),
      ),
    ]);
  apiMock.onGet('/documents/summary').reply(200, {
    counts,
    superseded_counts: supersededCounts,
    free_document_limit: freeLimit,
  });
  apiMock
    .onGet('/checklists/expiry-impact')
    .reply(200, {opportunity_counts: affectedCounts});
}
