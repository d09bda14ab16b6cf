import {buildPncpRecord, expect, test} from './support';
import {getButton, getField} from './support/locators';
import {openSearch, submitSearch} from './support/search';

test('tenders chosen in Search and on the board are shared as one PDF', async ({
  app,
  page,
  server,
}) => {
  const records = ['Aquisição de zarabatanas', 'Aquisição de xilofones'].map(
    objetoCompra => buildPncpRecord({objetoCompra}),
  );
  const noticeIds = records.map(record => record.numeroControlePNCP);
  await server.publishNotices(records);
  const account = await server.createAccount();
  await account.api.post('/opportunities', {notice_id: noticeIds[1]});
  await openSearch(app, account);

  await submitSearch(page, 'zarabatanas');
  await expect(page.getByText('1 licitação', {exact: true})).toBeVisible();
  await getButton(page, 'Enviar ou exportar').click();
  await getButton(page, 'Enviar lista em PDF').click();
  await page.getByRole('checkbox', {name: 'Zarabatanas'}).click();
  await page.getByRole('tab', {name: 'Quadro'}).click();
  await page.getByRole('checkbox', {name: 'Xilofones'}).click();
  await getButton(page, 'Continuar com 2 licitações').click();
  await getField(page, 'Mensagem (opcional)').fill('Bom dia & até já');
  const pendingRequest = page.waitForRequest(
    request =>
      request.method() === 'POST' && request.url().endsWith('/shortlist'),
  );
  await getButton(page, 'Gerar PDF').click();
  await getButton(page, 'Compartilhar').click();

  expect((await pendingRequest).postDataJSON()).toEqual({
    notice_ids: noticeIds,
    message: 'Bom dia & até já',
  });
  await expect
    .poll(async () => (await app.getDevice()).sharedItems)
    .toMatchObject([{mimeType: 'application/pdf'}]);
});

test('a link of the digest opens a card of another client', async ({
  app,
  page,
  server,
}) => {
  const record = buildPncpRecord({objetoCompra: 'Aquisição de berimbaus'});
  await server.publishNotices([record]);
  const account = await server.createAccount();
  const client = await server.addOrganization(account, {
    legalName: 'Zênite Ltda',
  });
  const {data: card} = await client.api.post('/opportunities', {
    notice_id: record.numeroControlePNCP,
  });

  await app.open(account, {
    link: `certame://opportunities/${card.id}?organization=${client.organizationId}`,
  });

  await expect(page.getByRole('heading', {name: 'Berimbaus'})).toBeVisible();
});
