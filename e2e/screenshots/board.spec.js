import {expect, test} from '../support';
import {
  createCard,
  dragToChip,
  getCard,
  getChip,
  getColumn,
  liftCard,
  movePointerTo,
  openBoard,
} from '../support/boardDriver';
import {getButton, getField} from '../support/locators';

test('columns', async ({app, capture, page, server}) => {
  await openBoard(app, await server.signIn('owner@example.com'), 'analysis');
  await expect(getCard(page, 'Análise')).toBeInViewport({ratio: 1});
  await capture('analysis');

  await liftCard(page, getCard(page, 'Análise'));
  await movePointerTo(page, getChip(page, 'Monitorando'));
  await capture('drag');
  await page.mouse.move(160, 4);
  await page.mouse.up();

  await getChip(page, 'Ganha').click();
  await capture('awarded');
  await getChip(page, 'Descartada').click();
  await capture('dropped');

  await getButton(page, 'Filtrar por responsável').click();
  await capture('filter-sheet');
  await page.getByRole('radio', {name: 'Sem responsável'}).click();
  await getChip(page, 'Perdida').click();
  await capture('filtered-empty-column');
});

test('detail', async ({app, capture, page, server}) => {
  await openBoard(app, await server.signIn('owner@example.com'), 'analysis');
  await getCard(page, 'Análise').click();
  await capture('detail');
  await page.getByText('Adicionada ao quadro').scrollIntoViewIfNeeded();
  await capture('detail-history');

  await getButton(page, 'Mover para…').click();
  await capture('move-sheet');
  await getButton(page, 'Enviada').click();
  await getField(page, 'Valor da proposta').fill('1,234,5');
  await getButton(page, 'Mover').click();
  await capture('move-missing-value');
  await getButton(page, 'Fechar').click();

  await getButton(page, 'Mover para…').click();
  await getButton(page, 'Perdida').click();
  await capture('move-reason');
  await getButton(page, 'Fechar').click();

  await getButton(page, 'Voltar').click();
  await getCard(page, 'Ganha').click();
  await capture('detail-awarded');
  await getButton(page, 'Reabrir').click();
  await capture('reopen');
});

test('merged cards', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  const title = 'Persianas horizontais para a câmara municipal';
  const card = await createCard(owner, title, {
    to_stage: 'submitted',
    bid_value: '91000.00',
  });
  const otherCard = await createCard(owner, title, {
    to_stage: 'dropped',
    bid_value: '97500.00',
    reason: 'Sem estoque para o prazo de entrega',
  });
  await server.publishNotices(
    [card, otherCard].map(({record}) => ({...record, numeroCompra: '45'})),
  );
  await app.open(owner);
  await app.navigate('OpportunityDetail', {opportunityId: otherCard.id});
  await page
    .getByText(/^Motivo: Sem estoque/)
    .first()
    .scrollIntoViewIfNeeded();
  await capture('detail-merged');
});

test('viewer', async ({app, capture, page, server}) => {
  await openBoard(app, await server.signIn('viewer@example.com'));
  await expect(getCard(page, 'Monitorando')).toBeVisible();
  await capture('viewer');
  await getCard(page, 'Perdida').click();
  await capture('viewer-detail');
});

test('offline and refused', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  const card = await createCard(owner, 'Papel higiênico e sabonete líquido');
  await createCard(
    owner,
    'Papel toalha interfolhado para as unidades de saúde',
    {to_stage: 'analysis'},
  );
  await openBoard(app, owner);
  await expect(getColumn(page, 'Descartada')).toContainText(
    'Nenhuma licitação aqui',
  );
  await app.goOffline();
  await dragToChip(page, getCard(page, 'Monitorando'), 'Análise');
  await expect(page.getByText('Aguardando envio')).toBeVisible();
  await getChip(page, 'Análise').click();
  await expect(getColumn(page, 'Análise')).toBeInViewport({ratio: 1});
  await capture('offline');
  await getCard(page, 'Análise', 'Papel higiênico').click();
  await page.getByText('Adicionada ao quadro').scrollIntoViewIfNeeded();
  await capture('detail-offline');
  await getButton(page, 'Voltar').click();

  await owner.api.post(`${card.path}/moves`, {to_stage: 'lost'});
  await app.goOnline();
  await expect(page.getByText('1 alteração não foi aceita.')).toBeVisible();
  await capture('refused');
  await app.navigate('UnsentChanges');
  await capture('unsent-changes');
  await getButton(page, 'Descartar').click();
  await getButton(page.getByRole('alertdialog'), 'Descartar').click();
  await capture('unsent-changes-empty');
});

test('conflicts and history', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  const analyst = await server.addMember(owner, {
    role: 'analyst',
    name: 'Rita de Cássia Albuquerque Prado',
  });
  const card = await createCard(owner, 'Papel higiênico e sabonete líquido');
  const otherCard = await createCard(
    owner,
    'Papel toalha interfolhado para as unidades de saúde',
  );
  const queuedAt = new Date().toISOString();
  await analyst.api.post(`${card.path}/moves`, {
    to_stage: 'submitted',
    bid_value: '97500.00',
  });
  await analyst.api.post(`${otherCard.path}/moves`, {to_stage: 'preparing'});
  await owner.api.post(`${otherCard.path}/moves`, {
    to_stage: 'dropped',
    reason: 'O frete até o almoxarifado central consome toda a margem',
    acted_at: queuedAt,
  });
  await owner.api.post(`${card.path}/moves`, {
    to_stage: 'submitted',
    bid_value: '91000.00',
    acted_at: queuedAt,
  });
  await openBoard(app, owner);
  await expect(page.getByText(/2 alterações suas/)).toBeVisible();
  await capture('conflict-toast');
  await app.navigate('UnsentChanges');
  await capture('conflicts');

  await analyst.api.post(`${card.path}/moves`, {
    to_stage: 'lost',
    reason: 'Inabilitação',
  });
  await owner.api.post(`${card.path}/reopen`);
  await app.navigate('OpportunityDetail', {opportunityId: card.id});
  await expect(page.getByText('Reaberta em Enviada')).toBeVisible();
  await getButton(page, /Valor da proposta/).click();
  await getField(page, 'Valor da proposta').fill('95.000');
  await analyst.api.patch(card.path, {bid_value: '96200.00'});
  await getButton(page, 'Salvar').click();
  await page.getByRole('radio', {name: /95\.000/}).click();
  await capture('edit-conflict');
  await getButton(page, 'Salvar com esta escolha').click();
  await page.getByText(/para R\$.95\.000/).waitFor();
  await page.getByText('Movida para Perdida').scrollIntoViewIfNeeded();
  await capture('detail-changes');

  await app.goOffline();
  await page.getByRole('tab', {name: 'Notas'}).click();
  await getButton(page, 'Escrever nota').click();
  await capture('note-offline');
  await getField(page, 'Nota').fill('Recurso aceito. Rever o preço até sexta.');
  await getButton(page, 'Salvar nota').click();
  await page.getByText('Aguardando envio').filter({visible: true}).waitFor();
  await capture('detail-note-pending');
});

test('empty', async ({app, capture, page, server}) => {
  await openBoard(app, await server.createAccount());
  await expect(page.getByText('Seu quadro está vazio')).toBeVisible();
  await capture('empty');
  await app.navigate('OpportunityDetail', {opportunityId: crypto.randomUUID()});
  await expect(
    page.getByText('Este cartão não está mais no quadro.'),
  ).toBeVisible();
  await capture('detail-not-found');
});

test('loading and error', async ({app, capture, page, server}) => {
  await app.stallRequests('/board');
  await openBoard(app, await server.createAccount());
  await expect(getChip(page, 'Análise')).toBeVisible();
  await capture('loading');

  await app.failRequests('/board');
  await app.restart();
  await app.navigate('Home', {screen: 'Board'});
  await expect(page.getByRole('button', {name: /Tentar/})).toBeVisible();
  await capture('error');
});
