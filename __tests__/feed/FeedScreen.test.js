import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import FeedScreen from '../../src/screens/feed/FeedScreen';
import {apiMock, buildPage, getRequestBodies, renderScreen} from '../support';
import {pressButton} from '../support/pressControl';

const TITLE = 'Materiais de limpeza';
const NOTICE = {
  id: '46634101000115-1-000010/2027',
  title: TITLE,
  agency: 'Município de Botucatu',
  uf: 'SP',
  estimated_value: '486300.00',
  status: 'open',
  proposal_deadline: null,
  small_business_benefit: 'exclusive',
};
const MATCH = {
  id: 'match-1',
  notice_id: NOTICE.id,
  score: 92,
  reason_line: 'Seu CNAE',
  notice: NOTICE,
};

/** Serves one match, in the list that its current state puts it in. */
function stubFeed(initialState = 'new') {
  let state = initialState;
  apiMock.onGet('/matches').reply(({params}) => {
    const listedState = params.filter === 'dismissed' ? 'dismissed' : 'new';
    const items = state === listedState ? [{...MATCH, state}] : [];
    return [200, {...buildPage(items), total_count: items.length}];
  });
  apiMock.onPatch('/matches/match-1').reply(({data}) => {
    state = JSON.parse(data).state;
    return [204];
  });
  apiMock.onPost('/opportunities').reply(() => {
    state = 'pursued';
    return [
      201,
      {id: 'card-1', stage: 'monitoring', notice_id: NOTICE.id, notice: NOTICE},
    ];
  });
  apiMock.onDelete('/opportunities/card-1').reply(() => {
    state = 'new';
    return [204];
  });
}

async function chooseAction(name) {
  await pressButton(`Opções de ${TITLE}`);
  await pressButton(name);
}

test('a card shows the score, the notice and the reason line', async () => {
  stubFeed();

  await renderScreen(FeedScreen);

  expect(await screen.findByText('1 para você')).toBeOnTheScreen();
  for (const text of [
    '92',
    TITLE,
    '· SP',
    /^R\$\s486\.300$/,
    'Exclusiva ME/EPP · Seu CNAE',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a card opens its notice', async () => {
  stubFeed();
  const {navigate} = await renderScreen(FeedScreen);

  await fireEventAsync.press(await screen.findByText(TITLE));

  expect(navigate).toHaveBeenCalledWith('NoticeDetail', {noticeId: NOTICE.id});
});

test.each(['Descartar', 'Adicionar ao quadro'])(
  '"%s" removes the card until it is undone',
  async action => {
    stubFeed();
    await renderScreen(FeedScreen);

    await chooseAction(action);
    expect(
      await screen.findByText('Nenhuma licitação ainda'),
    ).toBeOnTheScreen();
    await pressButton('Desfazer');

    expect(await screen.findByText(TITLE)).toBeOnTheScreen();
  },
);

test('a card returns when its dismissal fails', async () => {
  stubFeed();
  apiMock.onPatch('/matches/match-1').networkError();
  await renderScreen(FeedScreen);

  await chooseAction('Descartar');

  expect(await screen.findByText(/Verifique sua conexão/)).toBeOnTheScreen();
  expect(await screen.findByText(TITLE)).toBeOnTheScreen();
});

test('a dismissed match can be restored', async () => {
  stubFeed('dismissed');
  await renderScreen(FeedScreen);

  await pressButton('Descartadas');
  await chooseAction('Restaurar');

  await waitFor(() =>
    expect(getRequestBodies('patch', '/matches/match-1')).toEqual([
      {state: 'new'},
    ]),
  );
});

test('a Viewer has no actions', async () => {
  stubFeed();

  await renderScreen(FeedScreen, {role: 'viewer'});

  await screen.findByText(TITLE);
  expect(screen.queryByRole('button', {name: /Opções/})).toBeNull();
});

test('a delay in reading the portals is shown', async () => {
  stubFeed();
  const lastReadAt = new Date(Date.now() - 2 * 3_600_000).toISOString();
  apiMock
    .onGet('/portals/status')
    .reply(200, {last_read_at: lastReadAt, is_delayed: true});

  await renderScreen(FeedScreen);

  expect(
    await screen.findByText('Portais com atraso. Última leitura há 2 h'),
  ).toBeOnTheScreen();
});
