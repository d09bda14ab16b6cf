import {apiMock, buildPage, USER} from '../support';

export const NOTICE_ID = '46634101000115-1-000010/2099';
export const NOTICE_PATH = '/notices/46634101000115-1-000010%2F2099';

export function buildAttachment(overrides) {
  return {
    id: '1',
    title: 'Edital',
    type: null,
    url: 'https://pncp.example/1',
    published_at: null,
    is_downloadable: true,
    ...overrides,
  };
}

export function buildNotice(overrides) {
  return {
    id: NOTICE_ID,
    portal: 'Compras.gov.br',
    number: '10/2099',
    title: 'Materiais de limpeza',
    object: 'Aquisição de materiais de limpeza',
    agency: 'Município de Botucatu',
    uf: 'SP',
    modality: 'Pregão eletrônico',
    estimated_value: '486300.00',
    status: 'open',
    published_at: '2020-01-02T12:00:00Z',
    proposal_deadline: '2099-01-18T12:00:00Z',
    challenge_deadline: '2099-01-14T02:59:00Z',
    is_challenge_deadline_estimated: true,
    source_url: 'https://pncp.example/editais/10',
    item_count: null,
    fetched_at: '2020-01-02T12:00:00Z',
    attachments: [buildAttachment()],
    events: [],
    duplicates: [],
    ...overrides,
  };
}

export function buildThread(overrides) {
  return {
    id: 'annotation-1',
    notice_id: NOTICE_ID,
    author_id: USER.id,
    author_name: USER.name,
    parent_id: null,
    body: 'Exige amostra.',
    created_at: '2020-01-03T12:00:00Z',
    replies: [],
    ...overrides,
  };
}

export function stubThreads(threads) {
  apiMock
    .onGet(`${NOTICE_PATH}/annotations`)
    .reply(200, {...buildPage(threads), annotation_count: threads.length});
}

export function stubNotice(overrides) {
  apiMock.onGet(NOTICE_PATH).reply(200, buildNotice(overrides));
  apiMock.onGet('/opportunities').reply(200, buildPage([]));
  stubThreads([]);
}
