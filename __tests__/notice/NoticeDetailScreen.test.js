import {act, fireEvent, screen, waitFor} from '@testing-library/react-native';
import {Linking} from 'react-native';
import NoticeDetailScreen from '../../src/screens/notice/NoticeDetailScreen';
import {
  apiMock,
  buildPage,
  getRequestBodies,
  renderScreen,
  USER,
} from '../support';
import {pressControl} from '../support/pressControl';
import {buildAttachment, NOTICE_ID, NOTICE_PATH, stubNotice} from './factories';

function renderDetail(tab, options) {
  return renderScreen(NoticeDetailScreen, {
    params: {noticeId: NOTICE_ID, tab},
    ...options,
  });
}

beforeEach(() => stubNotice());

test('the overview has the value, the object and the coverage note', async () => {
  await renderDetail();

  expect(await screen.findByText('R$ 486.300')).toBeOnTheScreen();
  expect(
    screen.getByText('Aquisição de materiais de limpeza'),
  ).toBeOnTheScreen();
  expect(screen.getByText(/Nem toda impugnação/)).toBeOnTheScreen();
});

test('the header names the buying unit', async () => {
  stubNotice({agency: 'Comando da Marinha', unit_name: 'Base Naval de Natal'});
  await renderDetail();

  expect(
    await screen.findByText('Comando da Marinha · Base Naval de Natal · SP'),
  ).toBeOnTheScreen();
});

test.each([
  ['2099-01-05T11:00:00Z', 'open', 1],
  ['2020-01-05T11:00:00Z', 'open', 0],
  ['2099-01-05T11:00:00Z', 'suspended', 0],
])(
  'a start of proposals at %s, when %s, shows %i times',
  async (start, status, count) => {
    stubNotice({proposal_start: start, status});
    await renderDetail();
    await screen.findByText('R$ 486.300');

    expect(screen.queryAllByText('Início das propostas')).toHaveLength(count);
  },
);

describe('a new file in the timeline', () => {
  const event = {
    id: 'event-1',
    notice_id: NOTICE_ID,
    type: 'file_added',
    detail: 'Errata',
    attachment_id: '2',
    at: '2020-01-03T12:00:00Z',
  };

  test('opens that file', async () => {
    stubNotice({events: [event], attachments: [buildAttachment({id: '2'})]});
    const {navigate} = await renderDetail();

    await pressControl(/Errata/);

    expect(navigate).toHaveBeenCalledWith('AttachmentViewer', {
      noticeId: NOTICE_ID,
      attachmentId: '2',
    });
  });

  test('is no link once the portal has removed it', async () => {
    stubNotice({events: [event]});
    await renderDetail();
    await screen.findByText('Errata');

    expect(screen.queryByRole('button', {name: /Errata/})).toBeNull();
  });
});

test('a cancelled item is marked', async () => {
  stubNotice({item_count: 1});
  const item = {number: 1, description: 'Copo', is_cancelled: true};
  apiMock.onGet(`${NOTICE_PATH}/items`).reply(200, buildPage([item]));
  await renderDetail('items');

  expect(await screen.findByText('Cancelado')).toBeOnTheScreen();
});

test('the offline copy says when it was updated', async () => {
  const {services} = await renderDetail();
  await screen.findByText('R$ 486.300');

  act(() => services.device.setState({isOnline: false}));

  expect(
    screen.getByText('Sem conexão. Dados obtidos agora.'),
  ).toBeOnTheScreen();
});

test('asking opens the chat about the notice', async () => {
  const {navigate} = await renderDetail();

  await pressControl('Perguntar');

  expect(navigate).toHaveBeenCalledWith('Chat', {noticeId: NOTICE_ID});
});

test('an item shows its amounts, its ME/EPP benefit and its catalog fit', async () => {
  stubNotice({item_count: 1});
  const item = {
    number: 7,
    description: 'Copo',
    quantity: '10000',
    unit: 'UN',
    unit_value: '0.0350',
    total_value: '350',
    small_business_benefit: 'exclusive',
  };
  apiMock.onGet(`${NOTICE_PATH}/items`).reply(200, buildPage([item]));
  apiMock
    .onGet(`${NOTICE_PATH}/match`)
    .reply(200, {notice_item_numbers: [7], item_count: 1});
  await renderDetail('items');

  expect(await screen.findByText('10.000 UN × R$ 0,035')).toBeOnTheScreen();
  expect(screen.getByText('Só ME/EPP')).toBeOnTheScreen();
  expect(await screen.findByText('Para você')).toBeOnTheScreen();
});

test.each([
  [null, 'Itens a caminho'],
  [0, 'Nenhum item publicado'],
])('an item count of %s reads "%s"', async (itemCount, expected) => {
  stubNotice({item_count: itemCount});
  await renderDetail('items');

  expect(await screen.findByText(expected)).toBeOnTheScreen();
});

test('a linked attachment opens in the browser', async () => {
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue();
  stubNotice({attachments: [buildAttachment({is_downloadable: false})]});
  await renderDetail('files');

  await pressControl(/Edital/);

  expect(openUrl).toHaveBeenCalledWith('https://pncp.example/1');
});

test('a Viewer shares only outside the app', async () => {
  const {services} = await renderDetail('files', {role: 'viewer'});

  await pressControl('Compartilhar');

  await waitFor(() =>
    expect(services.device.getState().sharedItems).toHaveLength(1),
  );
  expect(services.device.getState().sharedItems[0].message.split('\n')).toEqual(
    [
      'Materiais de limpeza',
      'Município de Botucatu · SP',
      'Pregão eletrônico 10/2099',
      'Valor estimado: R$ 486.300,00',
      'Propostas até 18 jan 2099, 09:00 (horário de Brasília)',
      'https://pncp.example/editais/10',
    ],
  );
});

test('a failed share keeps its message and is resent as the same request', async () => {
  const members = [
    {user_id: USER.id, name: USER.name, role: 'owner'},
    {user_id: 'user-2', name: 'Vera Lins', role: 'viewer'},
  ];
  const path = `${NOTICE_PATH}/shares`;
  apiMock.onGet('/members/active').reply(200, buildPage(members));
  apiMock.onPost(path).networkErrorOnce().onPost(path).reply(204);
  await renderDetail('files');
  await pressControl('Compartilhar');
  await pressControl('Vera Lins', 'checkbox');
  fireEvent.changeText(screen.getByLabelText('Mensagem (opcional)'), 'Vale?');

  await pressControl('Enviar');
  await screen.findByRole('alert');
  await pressControl('Enviar');

  await screen.findByText('Licitação enviada para 1 pessoa.');
  const [firstRequest, secondRequest] = getRequestBodies('post', path);
  expect(firstRequest).toMatchObject({to_users: ['user-2'], message: 'Vale?'});
  expect(secondRequest).toEqual(firstRequest);
});
