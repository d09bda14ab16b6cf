import {expect, test} from './support';
import {createCardWithDeadline} from './support/boardDriver';
import {
  buildPdfFile,
  countDaysUntil,
  createDocument,
  fetchSeedCertificate,
  fetchSeedDocument,
  fillDocumentFields,
  formatDateInDays,
} from './support/documents';
import {getButton, getField} from './support/locators';

// The company that the seed's certificates name.
const SEED_CNPJ = '11222333000181';

async function openVault(app, account, options) {
  await app.open(account, options);
  await app.navigate('Home', {screen: 'Vault'});
}

async function fetchDocuments(account) {
  const {data} = await account.api.get('/documents');
  return data.items;
}

test('acceptance 7: a document expiring in 10 days is marked in the vault and in the checklist', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  await createDocument(owner, {
    title: 'CND da Receita',
    expires_at: formatDateInDays(10),
  });
  const card = await createCardWithDeadline(owner, {days: 7});

  await openVault(app, owner);
  await expect(getButton(page, /CND da Receita/)).toContainText(
    'Vence em breve',
  );

  await app.navigate('OpportunityDetail', {
    opportunityId: card.id,
    tab: 'documents',
  });
  await expect(getButton(page, /Certidão federal/)).toContainText(
    'Vence em breve',
  );
  await expect(getButton(page, /CNDT/)).toContainText('Falta');

  await getButton(page, /Certidão federal/).click();
  await expect(page.getByText('Faltam 10 dias')).toBeVisible();
});

test('acceptance 8: a 25 MB PDF is refused with the size limit stated', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  const file = buildPdfFile({megabytes: 25});
  await openVault(app, owner);

  await getButton(page, 'Adicionar documento').click();
  await app.pickFile(getButton(page, 'Escolher arquivo'), file);

  await expect(page.getByRole('alert')).toContainText('o limite é de 20 MB');
  await expect(
    createDocument(owner, {file: new Blob([file.buffer])}),
  ).rejects.toThrow(/413.*20 MB/);
  expect(await fetchDocuments(owner)).toEqual([]);
});

test('a certificate fills in the form and warns of another CNPJ', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  await openVault(app, owner);

  await getButton(page, 'Adicionar documento').click();
  await app.pickFile(
    getButton(page, 'Escolher arquivo'),
    await fetchSeedCertificate(server, 'fgts'),
  );
  await expect(page.getByText(/traz 11\.222\.333\/0001-81/)).toBeVisible();
  await getButton(page, 'Salvar no cofre').click();

  await expect(getButton(page, /FGTS \(CRF\)/)).toContainText('Outro CNPJ');
  const seedDocument = await fetchSeedDocument(server, 'fgts');
  expect(await fetchDocuments(owner)).toMatchObject([
    {
      subtype: 'fgts',
      issued_at: seedDocument.issued_at,
      expires_at: seedDocument.expires_at,
    },
  ]);
});

async function openDocument({app, page, server}, fields) {
  const owner = await server.createAccount({cnpj: SEED_CNPJ});
  await createDocument(owner, fields);
  await openVault(app, owner);
  await getButton(page, /Certidão federal/).click();
}

test('an expired document is renewed with a new file', async ({
  app,
  page,
  server,
}) => {
  await openDocument({app, page, server}, {expires_at: formatDateInDays(-1)});

  await getButton(page, 'Renovar').click();
  await app.pickFile(
    getButton(page, 'Escolher arquivo'),
    await fetchSeedCertificate(server, 'federal'),
  );
  await expect(page.getByText('Lemos a certidão para você')).toBeVisible();
  await getButton(page, 'Salvar no cofre').click();
  const seedDocument = await fetchSeedDocument(server, 'federal');
  const dayCount = countDaysUntil(seedDocument.expires_at);
  await expect(page.getByText(`Faltam ${dayCount} dias`)).toBeVisible();

  await getButton(page, 'Ver arquivo').click();
  await expect(page.getByText('Página 1 de 1')).toBeVisible();
});

test('a document is renamed', async ({app, page, server}) => {
  await openDocument({app, page, server}, {expires_at: formatDateInDays(60)});

  await getButton(page, 'Editar').click();
  await getField(page, 'Título').fill('CND da matriz');
  await getButton(page, 'Salvar no cofre').click();

  await expect(
    page.getByRole('heading', {name: 'CND da matriz'}),
  ).toBeVisible();
});

test('a document is deleted', async ({app, page, server}) => {
  await openDocument({app, page, server}, {expires_at: formatDateInDays(60)});

  await getButton(page, 'Excluir documento').click();
  await getButton(page, 'Excluir').click();

  await expect(page.getByText('Seu cofre está vazio')).toBeVisible();
});

test('a photo taken offline survives a restart and is uploaded on reconnect', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  await openVault(app, owner);
  await getButton(page, 'Adicionar documento').click();
  await app.goOffline();
  for (const name of ['Fotografar', 'Tirar foto', 'Usar foto']) {
    await getButton(page, name).click();
  }
  await fillDocumentFields({app, page});
  await getButton(page, 'Salvar no cofre').click();
  await expect(page.getByText(/quando a conexão voltar/)).toBeVisible();

  await app.restart();
  await app.navigate('Home', {screen: 'Vault'});
  await expect(page.getByText(/Será enviado quando/)).toBeVisible();
  await app.goOnline();

  await expect(getButton(page, /CNDT/)).toBeVisible();
  expect(await fetchDocuments(owner)).toMatchObject([{mime: 'image/jpeg'}]);
});

test('a retry after a lost response makes no duplicate', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  await openVault(app, owner);
  await getButton(page, 'Adicionar documento').click();
  await app.pickFile(getButton(page, 'Escolher arquivo'), buildPdfFile());
  await fillDocumentFields({app, page});
  const cdpSession = await page.context().newCDPSession(page);
  cdpSession.on('Fetch.requestPaused', ({requestId, request}) =>
    request.method === 'POST'
      ? cdpSession.send('Fetch.failRequest', {
          requestId,
          errorReason: 'ConnectionReset',
        })
      : cdpSession.send('Fetch.continueRequest', {requestId}),
  );
  await cdpSession.send('Fetch.enable', {
    patterns: [{urlPattern: '*/documents', requestStage: 'Response'}],
  });
  await getButton(page, 'Salvar no cofre').click();
  await expect(page.getByText(/O envio falhou/)).toBeVisible();
  expect(await fetchDocuments(owner)).toHaveLength(1);

  await cdpSession.detach();
  await getButton(page, 'Reenviar').click();

  await expect(
    page.getByRole('heading', {name: 'Envios pendentes'}),
  ).toBeHidden();
  expect(await fetchDocuments(owner)).toHaveLength(1);
});

test('a card that was never opened has its checklist offline', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  const card = await createCardWithDeadline(owner, {days: 7});
  const prefetch = page.waitForEvent('requestfinished', {
    predicate: request => request.url().endsWith('/checklist'),
    timeout: 60_000,
  });
  await app.open(owner);
  await prefetch;

  await app.goOffline();
  await app.navigate('OpportunityDetail', {
    opportunityId: card.id,
    tab: 'documents',
  });

  await expect(getButton(page, /CNDT/)).toContainText('Falta');
});
