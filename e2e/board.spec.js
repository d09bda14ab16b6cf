import {expect, revisePncpRecord, test} from './support';
import {
  createCard,
  dragToChip,
  dragToNextColumn,
  dropCard,
  getCard,
  getChip,
  getColumn,
  liftCard,
  movePointerTo,
  openBoard,
} from './support/boardDriver';
import {getButton, getField} from './support/locators';

const TITLE = 'Papel toalha para as escolas';

async function getLoggedStages(account, card) {
  const {data} = await account.api.get(card.path);
  return data.stage_log.map(entry => entry.to_stage);
}

/** Opens a new Owner's board with one card, to which `move` was applied. */
async function openBoardWithCard({app, page, server}, move) {
  const owner = await server.createAccount();
  const card = await createCard(owner, TITLE, move);
  await openBoard(app, owner, move?.to_stage);
  await expect(page.getByRole('button', {name: TITLE}).first()).toBeVisible();
  return {owner, card};
}

async function moveToAnalysisOffline({app, page}) {
  await app.goOffline();
  await dragToChip(page, getCard(page, 'Monitorando', TITLE), 'Análise');
  await expect(getChip(page, 'Análise 1')).toBeVisible();
}

test('acceptance 5: a card without a bid value is rejected by Submitted', async ({
  app,
  page,
  server,
}) => {
  const {owner, card} = await openBoardWithCard(
    {app, page, server},
    {to_stage: 'preparing'},
  );

  await dragToNextColumn(page, getCard(page, 'Preparando', TITLE), 'Enviada');

  await expect(
    page.getByText('Informe o valor da proposta para mover para Enviada.'),
  ).toBeVisible();
  await expect(getCard(page, 'Preparando', TITLE)).toBeVisible();
  expect(await getLoggedStages(owner, card)).toEqual([
    'monitoring',
    'preparing',
  ]);

  await getField(page, 'Valor da proposta').fill('R$ 1.234');
  await getButton(page, 'Mover').click();

  await expect(getCard(page, 'Enviada', TITLE)).toContainText('R$ 1.234');
  await expect
    .poll(async () => (await owner.api.get(card.path)).data)
    .toMatchObject({stage: 'submitted', bid_value: '1234.00'});
});

test('acceptance 10: an offline move shows at once and syncs on reconnect', async ({
  app,
  page,
  server,
}) => {
  const {owner, card} = await openBoardWithCard({app, page, server});
  await app.goOffline();

  await dragToChip(page, getCard(page, 'Monitorando', TITLE), 'Análise');

  await expect(getCard(page, 'Análise', TITLE)).toContainText(
    'Aguardando envio',
  );
  await expect(page.getByText(/1 alteração será enviada depois/)).toBeVisible();
  expect(await getLoggedStages(owner, card)).toEqual(['monitoring']);

  await app.goOnline();

  await expect(getCard(page, 'Análise', TITLE)).not.toContainText(
    'Aguardando envio',
  );
  expect(await getLoggedStages(owner, card)).toEqual([
    'monitoring',
    'analysis',
  ]);
});

test('acceptance 12: a revoked notice drops its card, with a system entry and an alert', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  const card = await createCard(owner, TITLE, {to_stage: 'analysis'});

  await server.publishNotices([
    revisePncpRecord(card.record, {situacaoCompraId: 2}),
  ]);
  await server.runJobs();

  await openBoard(app, owner, 'dropped');
  await getCard(page, 'Descartada', TITLE).click();
  await expect(
    page.getByRole('listitem').filter({hasText: 'Descartada: edital revogado'}),
  ).toContainText('Automático, pelo sistema');
  await app.navigate('Alerts');
  await expect(page.getByRole('button', {name: /revogad/i})).toBeVisible();
  const {data: alerts} = await owner.api.get('/alerts');
  expect(alerts.items.map(alert => alert.kind)).toEqual(['status_change']);
});

test('the board, a card and a queued move survive a cold start offline', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  const card = await createCard(owner, TITLE);
  await createCard(owner, 'Sabonete líquido para as creches');
  await openBoard(app, owner);
  await expect(getColumn(page, 'Descartada')).toContainText(
    'Nenhuma licitação aqui',
  );
  await app.goOffline();
  await dragToNextColumn(page, getCard(page, 'Monitorando', TITLE), 'Análise');
  await expect(getChip(page, 'Análise 1')).toBeVisible();

  await app.restart();
  await app.navigate('Home', {screen: 'Board'});

  await expect(
    page.getByText(/será enviada depois\. Dados obtidos/),
  ).toBeVisible();
  await expect(getCard(page, 'Análise', TITLE)).toContainText(
    'Aguardando envio',
  );
  await getCard(page, 'Monitorando', 'Sabonete líquido').click();
  await expect(page.getByText('Adicionada ao quadro')).toBeVisible();

  await app.goOnline();
  await expect
    .poll(() => getLoggedStages(owner, card))
    .toEqual(['monitoring', 'analysis']);
});

test('an offline move that lost to a later one shows a toast and the winner', async ({
  app,
  page,
  server,
}) => {
  const {owner, card} = await openBoardWithCard({app, page, server});
  const analyst = await server.addMember(owner, {
    role: 'analyst',
    name: 'Rita Prado',
  });
  await moveToAnalysisOffline({app, page});
  await app.restart();
  await app.navigate('Home', {screen: 'Board'});
  await analyst.api.post(`${card.path}/moves`, {to_stage: 'preparing'});

  await app.goOnline();

  await expect(
    page.getByText(/Sua movimentação foi substituída: Rita Prado/),
  ).toBeVisible();
  await expect(getCard(page, 'Preparando', TITLE)).toBeVisible();
  await expect(getChip(page, 'Análise 0')).toBeVisible();
});

test('a card held at the edge scrolls the board to the last column', async ({
  app,
  page,
  server,
}) => {
  await openBoardWithCard({app, page, server});

  await liftCard(page, getCard(page, 'Monitorando', TITLE));
  await page.mouse.move(384, 400, {steps: 8});
  await expect(getColumn(page, 'Descartada')).toBeInViewport({ratio: 1});
  await movePointerTo(page, getColumn(page, 'Descartada'));
  await dropCard(page, 'Descartada');
  await getButton(page, 'Margem baixa').click();
  await getButton(page, 'Mover').click();

  await expect(getCard(page, 'Descartada', TITLE)).toContainText(
    'Margem baixa',
  );
});

test('dragging a final card explains why it cannot move', async ({
  app,
  page,
  server,
}) => {
  await openBoardWithCard({app, page, server}, {to_stage: 'lost'});

  await dragToNextColumn(page, getCard(page, 'Perdida', TITLE), 'Descartada');

  await expect(
    page.getByText(/Só o proprietário pode reabri-la/),
  ).toBeVisible();
});

test('the owner reopens a final card after dragging it', async ({
  app,
  page,
  server,
}) => {
  await openBoardWithCard({app, page, server}, {to_stage: 'lost'});
  await dragToNextColumn(page, getCard(page, 'Perdida', TITLE), 'Descartada');

  await getButton(page, 'Reabrir').click();
  await getButton(page.getByRole('alertdialog'), 'Reabrir').click();

  await expect(getCard(page, 'Monitorando', TITLE)).toBeVisible();
});

test('a touch gesture drags a card', async ({app, page, server}) => {
  await openBoardWithCard({app, page, server});
  const session = await page.context().newCDPSession(page);
  const {y: cardTop} = await getCard(page, 'Monitorando', TITLE).boundingBox();
  const sendTouch = (type, x) =>
    session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: x ? [{x, y: cardTop + 40}] : [],
    });

  await sendTouch('touchStart', 150);
  await expect(page.getByTestId('lifted-card')).toBeVisible();
  for (const x of [200, 250, 300, 330, 345]) {
    await sendTouch('touchMove', x);
  }
  await expect(page.getByTestId('lifted-card')).toContainText(
    'Mover para Análise',
  );
  await sendTouch('touchEnd');

  await expect(getCard(page, 'Análise', TITLE)).toBeVisible();
});

test('a move refused on a closed card is applied by a resend after the reopening', async ({
  app,
  page,
  server,
}) => {
  const {owner, card} = await openBoardWithCard({app, page, server});
  await moveToAnalysisOffline({app, page});
  await owner.api.post(`${card.path}/moves`, {to_stage: 'lost'});
  await app.goOnline();
  await expect(page.getByText('1 alteração não foi aceita.')).toBeVisible();
  await owner.api.post(`${card.path}/reopen`);

  await app.navigate('UnsentChanges');
  await getButton(page, 'Reenviar').click();

  await expect(page.getByText('Tudo enviado')).toBeVisible();
  expect((await owner.api.get(card.path)).data.stage).toBe('analysis');
});

test('a bid that a teammate replaced can be applied again after a restart', async ({
  app,
  page,
  server,
}) => {
  const {owner, card} = await openBoardWithCard({app, page, server});
  const analyst = await server.addMember(owner, {role: 'analyst'});
  await app.goOffline();
  await getButton(page, 'Mover para…').click();
  await getButton(page, 'Enviada').click();
  await getField(page, 'Valor da proposta').fill('91.000');
  await getButton(page, 'Mover').click();
  await expect(getChip(page, 'Enviada 1')).toBeVisible();
  await analyst.api.post(`${card.path}/moves`, {
    to_stage: 'submitted',
    bid_value: '97500.00',
  });
  await app.goOnline();
  await expect(
    page.getByText(/O que você digitou foi substituído/),
  ).toBeVisible();
  await app.restart();

  await app.navigate('UnsentChanges');
  await getButton(page, 'Reaplicar').click();

  await expect(page.getByText('Tudo enviado')).toBeVisible();
  expect((await owner.api.get(card.path)).data.bid_value).toBe('91000.00');
});
