import {screen, waitFor} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {buildCard} from '../board/fixtures';
import {apiMock, createTestServices, getRequestBodies} from '../support';
import {renderApp} from '../support/renderApp';

const CARD_ID = '00000000-0000-4000-8000-0000000000c1';
const MOVES_PATH = `/opportunities/${CARD_ID}/moves`;
const ANNOTATIONS_PATH = '/notices/46634101000115-1-000210%2F2026/annotations';

async function startUpgradedApp(options) {
  const services = createTestServices();
  const database = await services.openDatabase();
  await database.execAsync(
    readFileSync(require.resolve('./releasedDatabase.sql'), 'utf8'),
  );
  return renderApp({services, ...options});
}

beforeEach(() => {
  apiMock
    .onPost(MOVES_PATH)
    .reply(200, {outcome: 'applied', opportunity: buildCard({id: CARD_ID})});
  apiMock.onPost(ANNOTATIONS_PATH).reply(201, {});
});

test('a move queued by version 1.0 is sent', async () => {
  await startUpgradedApp();

  await waitFor(() =>
    expect(getRequestBodies('post', MOVES_PATH)).toMatchObject([
      {
        id: '00000000-0000-4000-8000-0000000000a1',
        to_stage: 'submitted',
        bid_value: '91000.00',
        acted_at: '2027-01-06T13:00:00.000Z',
        known_move_ids: ['00000000-0000-4000-8000-0000000000e1'],
      },
    ]),
  );
});

test('an annotation queued by version 1.0 is sent', async () => {
  await startUpgradedApp();

  await waitFor(() =>
    expect(getRequestBodies('post', ANNOTATIONS_PATH)).toMatchObject([
      {
        id: '00000000-0000-4000-8000-0000000000a2',
        body: 'Exige amostra em 3 dias.',
      },
    ]),
  );
});

test('an upload and a renewal queued by version 1.0 are sent', async () => {
  const {services} = await startUpgradedApp();

  await waitFor(() =>
    expect(services.files.upload.mock.calls.flat()).toMatchObject([
      {
        url: 'http://127.0.0.1:9/documents',
        file: {uri: 'file:///uploads/cndt.pdf'},
        fields: {
          title: 'CNDT',
          upload_id: '00000000-0000-4000-8000-0000000000a3',
        },
      },
      {
        url: 'http://127.0.0.1:9/documents/00000000-0000-4000-8000-0000000000d1/file',
        file: {uri: 'file:///uploads/crf.pdf'},
        fields: {
          title: 'CRF do FGTS',
          expires_at: '2027-02-02',
          acted_at: expect.stringMatching(/^[\d-]{10}T[\d:.]{12}Z$/),
        },
      },
    ]),
  );
});

test('a card is drawn from the move that version 1.0 queued', async () => {
  apiMock.onPost(MOVES_PATH).reply(503);
  apiMock
    .onGet(`/opportunities/${CARD_ID}`)
    .reply(200, buildCard({id: CARD_ID}));

  await startUpgradedApp({
    route: 'OpportunityDetail',
    params: {opportunityId: CARD_ID},
  });

  expect(await screen.findAllByText(/91\.000,00/)).not.toHaveLength(0);
});
