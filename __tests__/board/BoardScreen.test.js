import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {PagedList} from '../../src/components';
import QueueRunner from '../../src/navigation/QueueRunner';
import {getDatabase} from '../../src/offline/database';
import BoardScreen from '../../src/screens/board/BoardScreen';
import BoardSync from '../../src/screens/board/BoardSync';
import {lightTheme} from '../../src/styles/theme';
import {
  apiMock,
  buildPage,
  getRequestBodies,
  renderScreen,
  USER,
} from '../support';
import {pressControl} from '../support/pressControl';
import {
  buildCard,
  buildConflict,
  MOVES_PATH,
  stubBoard,
  TITLE,
} from './fixtures';

function SyncedBoard(screenProps) {
  return (
    <>
      <QueueRunner />
      <BoardSync />
      <BoardScreen {...screenProps} />
    </>
  );
}

async function renderBoard(cards, options) {
  stubBoard(cards);
  const result = await renderScreen(SyncedBoard, options);
  await screen.findByText(TITLE);
  return result;
}

function getColumnQueries(stageName) {
  return within(screen.getByLabelText(`Coluna ${stageName}`));
}

function goOffline(services) {
  return act(async () => services.device.setState({isOnline: false}));
}

async function moveCardTo(stageName) {
  await pressControl('Mover para…');
  await pressControl(stageName);
}

test('an offline move changes the cards, counts and totals at once', async () => {
  const {services} = await renderBoard([buildCard()]);
  await goOffline(services);

  await moveCardTo('Análise');

  expect(
    await getColumnQueries('Análise').findByText('Aguardando envio'),
  ).toBeOnTheScreen();
  expect(getColumnQueries('Análise').getByText('R$ 100 mil')).toBeOnTheScreen();
  expect(getColumnQueries('Monitorando').queryByText(TITLE)).toBeNull();
  expect(screen.getByRole('tab', {name: 'Monitorando 0'})).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Análise 1'})).toBeOnTheScreen();
});

test('undo returns the card to its column', async () => {
  const {services} = await renderBoard([buildCard()]);
  await goOffline(services);
  await moveCardTo('Análise');

  await pressControl('Desfazer');

  expect(
    await getColumnQueries('Monitorando').findByText(TITLE),
  ).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Análise 0'})).toBeOnTheScreen();
});

test('a move that cannot be stored leaves the card and says so', async () => {
  await renderBoard([buildCard()]);
  await getDatabase().runAsync('DROP TABLE queued_mutations');

  await moveCardTo('Análise');

  expect(
    await screen.findByText(/Não foi possível salvar a movimentação/),
  ).toBeOnTheScreen();
  expect(getColumnQueries('Monitorando').getByText(TITLE)).toBeOnTheScreen();
});

test.each([
  ['1.234,56', '1234.56'],
  ['1234,56', '1234.56'],
  ['R$ 1.234', '1234.00'],
])('a missing bid value typed as %s is sent as %s', async (text, expected) => {
  apiMock
    .onPost(MOVES_PATH)
    .reply(200, {outcome: 'applied', opportunity: buildCard()});
  await renderBoard([buildCard()]);
  await moveCardTo('Enviada');

  fireEvent.changeText(await screen.findByLabelText('Valor da proposta'), text);
  await pressControl('Mover');

  await waitFor(() =>
    expect(getRequestBodies('post', MOVES_PATH)).toMatchObject([
      {to_stage: 'submitted', bid_value: expected},
    ]),
  );
});

test('the bid value sheet opens with an instruction and no warning', async () => {
  await renderBoard([buildCard()]);

  await moveCardTo('Enviada');

  expect(
    await screen.findByText(
      'Informe o valor da proposta para mover para Enviada.',
    ),
  ).toHaveStyle({color: lightTheme.colors.textSecondary});
});

test('a bid value of zero is refused in the form', async () => {
  await renderBoard([buildCard()]);
  await moveCardTo('Enviada');

  fireEvent.changeText(await screen.findByLabelText('Valor da proposta'), '0');
  await pressControl('Mover');

  expect(
    await screen.findByText('Informe um valor maior que zero.'),
  ).toBeOnTheScreen();
});

test('the assignee filter works offline from the cached cards', async () => {
  const otherCard = buildCard({id: 'card-2', notice: {title: 'Sabonete'}});
  const {services} = await renderBoard([
    buildCard({assignee_id: USER.id}),
    otherCard,
  ]);
  await goOffline(services);

  await pressControl('Filtrar por responsável');
  await pressControl('Marina Duarte (você)', 'radio');

  expect(
    await screen.findByRole('tab', {name: 'Monitorando 1'}),
  ).toBeOnTheScreen();
  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Sabonete')).toBeNull();
});

test('a move that a later one replaced is reported once, and stays for review', async () => {
  apiMock
    .onGet('/move-conflicts')
    .reply(200, buildPage([buildConflict({is_read: false})]));
  apiMock.onPost('/move-conflicts/move-1/read').reply(204);

  await renderBoard([buildCard()]);

  expect(
    await screen.findByText(/André moveu “Papel” para Preparando/),
  ).toBeOnTheScreen();
  expect(screen.getByText('1 alteração não foi aceita.')).toBeOnTheScreen();
  await waitFor(() => expect(apiMock.history.post).toHaveLength(1));
  expect(apiMock.history.delete).toEqual([]);
});

test('undoing a move also undoes its value', async () => {
  const {services} = await renderBoard([buildCard()]);
  await goOffline(services);
  await moveCardTo('Enviada');
  fireEvent.changeText(
    await screen.findByLabelText('Valor da proposta'),
    '91.000',
  );
  await pressControl('Mover');
  await getColumnQueries('Enviada').findByText(TITLE);

  await pressControl('Desfazer');

  await getColumnQueries('Monitorando').findByText(TITLE);
  expect(screen.queryByText(/R\$ 91/)).toBeNull();
  apiMock
    .onPost(MOVES_PATH)
    .reply(200, {outcome: 'applied', opportunity: buildCard()});
  await act(async () => services.device.setState({isOnline: true}));
  await waitFor(() =>
    expect(getRequestBodies('post', MOVES_PATH)).toHaveLength(2),
  );
  const [move, undo] = getRequestBodies('post', MOVES_PATH);
  expect(undo.undoes_move_id).toBe(move.id);
});

test('counts include once a move that the server applied without answering', async () => {
  const cards = [
    buildCard(),
    buildCard({id: 'card-2', notice: {title: 'Sabonete'}}),
  ];
  await renderBoard(cards);
  apiMock.onPost(MOVES_PATH).reply(() => {
    cards[0] = buildCard({stage: 'analysis'});
    // Shows when the totals have been read again.
    cards.push(
      buildCard({
        id: `card-${cards.length + 1}`,
        stage: 'lost',
        notice: {title: 'Luva'},
      }),
    );
    return [504];
  });
  fireEvent.press(screen.getAllByRole('button', {name: 'Mover para…'})[0]);
  await pressControl('Análise');
  await waitFor(() => expect(apiMock.history.post).not.toHaveLength(0));

  await act(() => screen.UNSAFE_getAllByType(PagedList)[0].props.onRefresh());

  await screen.findByRole('tab', {name: /Perdida [1-9]/});
  expect(screen.getByRole('tab', {name: 'Monitorando 1'})).toBeOnTheScreen();
  expect(screen.getByRole('tab', {name: 'Análise 1'})).toBeOnTheScreen();
});

test('a drag does not render the lists again', async () => {
  await renderBoard([buildCard()]);
  const getListProps = () =>
    screen.UNSAFE_getAllByType(PagedList).map(list => list.props);
  const propsBeforeDrag = getListProps();

  await act(async () =>
    fireGestureHandler(
      getByGestureTestId('drag-card-1'),
      [100, 200, 300].map(absoluteX => ({absoluteX, absoluteY: 300})),
    ),
  );

  expect(
    getListProps().filter(props => !propsBeforeDrag.includes(props)),
  ).toHaveLength(0);
});

test('a viewer opens a card', async () => {
  const {navigate} = await renderBoard([buildCard()], {role: 'viewer'});

  fireEvent.press(screen.getByText(TITLE));

  expect(navigate).toHaveBeenCalledWith('OpportunityDetail', {
    opportunityId: 'card-1',
  });
});

test('a viewer cannot move a card', async () => {
  await renderBoard([buildCard()], {role: 'viewer'});

  expect(screen.getByText(TITLE)).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Mover para…'})).toBeNull();
});

function stubLongColumn() {
  stubBoard([buildCard()]);
  apiMock.onGet('/opportunities').reply(({params: {stage, cursor}}) => {
    const offset = Number(cursor);
    const cards = Array.from({length: 20}, (_, index) =>
      buildCard({id: `card-${offset + index}`}),
    );
    return [
      200,
      stage === 'monitoring'
        ? buildPage(cards, String(offset + 20))
        : buildPage([]),
    ];
  });
}

function getCursors() {
  return apiMock.history.get.map(({params}) => params?.cursor).filter(Boolean);
}

test('a long column loads 100 cards for offline use', async () => {
  stubLongColumn();

  await renderScreen(SyncedBoard);

  await waitFor(() => expect(getCursors()).toEqual(['20', '40', '60', '80']));
});

test('a long column mounts only the visible cards', async () => {
  stubLongColumn();

  await renderScreen(SyncedBoard);
  await waitFor(() => expect(getCursors()).toHaveLength(4));

  expect(screen.getAllByText(TITLE).length).toBeLessThan(20);
});
