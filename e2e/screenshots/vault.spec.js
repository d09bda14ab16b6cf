import {expect, test} from '../support';
import {createCardWithDeadline} from '../support/boardDriver';
import {
  buildPdfFile,
  createDocument,
  fetchSeedCertificate,
  fillDocumentFields,
  formatDateInDays,
  renewDocument,
} from '../support/documents';
import {getButton} from '../support/locators';
import {publishSummarizedTender} from '../support/tender';

const VAULT_TAB = {screen: 'Vault'};

test('list and detail', async ({app, capture, page, server}) => {
  await app.open(await server.signIn('owner@example.com'));
  await app.navigate('Home', VAULT_TAB);
  await expect(page.getByText(/Afeta/)).toBeVisible();
  await capture('list');
  await app.goOffline();
  await capture('list-offline');
  await app.goOnline();
  await getButton(page, '1 a vencer').click();
  await expect(getButton(page, /FGTS/)).toBeVisible();
  await capture('list-filtered');

  await getButton(page, /FGTS/).click();
  await expect(page.getByTestId('pdf-page-1')).toBeVisible();
  await capture('detail');
  await getButton(page, 'Excluir documento').click();
  await capture('detail-delete');
  await getButton(page, 'Cancelar').click();
  await getButton(page, 'Ver arquivo').click();
  await expect(page.getByText('Página 1 de 1')).toBeVisible();
  await capture('file-pdf');
  await getButton(page, 'Voltar').click();
  await getButton(page, 'Editar').click();
  await capture('form-edit');
  await getButton(page, 'Voltar').click();
  await getButton(page, 'Renovar').click();
  await capture('form-renew');
});

test('form', async ({app, capture, page, server}) => {
  await app.open(await server.signIn('owner@example.com'));
  await app.navigate('DocumentForm');
  const pickButton = getButton(page, 'Escolher arquivo');
  await expect(pickButton).toBeVisible();
  await capture('form');
  await getButton(page, 'Salvar no cofre').click();
  await app.pickFile(pickButton, buildPdfFile({megabytes: 25}));
  await expect(page.getByText(/limite é de 20 MB/)).toBeVisible();
  await capture('form-errors');
  await app.pickFile(pickButton, await fetchSeedCertificate(server, 'cndt'));
  await expect(page.getByText(/Lemos a certidão/)).toBeVisible();
  await capture('form-read');

  await app.setDevice({cameraPermission: 'denied'});
  await getButton(page, 'Remover arquivo').click();
  await expect(page.getByText(/câmera está bloqueada/)).toBeVisible();
  await capture('form-camera-denied');
});

test('uploads', async ({app, capture, page, server}) => {
  await app.open(await server.createAccount({tier: 'free'}));
  await app.navigate('Home', VAULT_TAB);
  await expect(page.getByText('Seu cofre está vazio')).toBeVisible();
  await capture('list-empty');
  await getButton(page, 'Adicionar documento').click();
  await app.pickFile(
    getButton(page, 'Escolher arquivo'),
    await fetchSeedCertificate(server, 'federal'),
  );
  await expect(page.getByText(/outra empresa/)).toBeVisible();
  await app.stallRequests('/documents');
  await getButton(page, 'Salvar no cofre').click();
  await capture('form-uploading');
  await getButton(page, 'Voltar').click();
  await capture('list-uploading');

  await page.route('**/documents', route => route.abort());
  await page.route('**/documents?*', route => route.continue());
  await page.route('**/documents/summary', route => route.continue());
  await app.restart();
  await app.navigate('Home', VAULT_TAB);
  await expect(page.getByText(/O envio falhou/)).toBeVisible();
  await capture('list-upload-failed');
});

test('camera', async ({app, capture, page, server}) => {
  await app.open(await server.createAccount());
  await app.navigate('Home', VAULT_TAB);
  await getButton(page, 'Adicionar documento').click();
  await getButton(page, 'Fotografar').click();
  await capture('camera');
  await getButton(page, 'Tirar foto').click();
  await capture('camera-review');
  await getButton(page, 'Usar foto').click();
  await fillDocumentFields({app, page});
  await capture('form-photo');
  await getButton(page, 'Salvar no cofre').click();
  await getButton(page, /CNDT/).click();
  await getButton(page, 'Ver arquivo').click();
  await getButton(page, 'Ampliar').click();
  await capture('file-image');
});

test('checklist and free limit', async ({app, capture, page, server}) => {
  const owner = await server.createAccount({tier: 'free'});
  const documents = [
    {expires_at: formatDateInDays(90)},
    {
      subtype: 'state',
      title: 'Certidão estadual',
      expires_at: formatDateInDays(3),
    },
    {
      subtype: 'municipal',
      title:
        'Certidão conjunta de tributos mobiliários e imobiliários de São José dos Campos',
      expires_at: formatDateInDays(-5),
    },
    {
      type: 'labor_certificate',
      subtype: 'cndt',
      title: 'CNDT',
      expires_at: formatDateInDays(20),
    },
    {type: 'other', subtype: 'bankruptcy', title: 'Certidão de falência'},
  ];
  await Promise.all(documents.map(fields => createDocument(owner, fields)));
  const card = await createCardWithDeadline(owner, {days: 10});
  await app.open(owner);
  await app.navigate('Home', VAULT_TAB);
  await expect(page.getByText(/5 de 5/)).toBeVisible();
  await capture('list-full');
  await getButton(page, 'Adicionar').click();
  await capture('form-gate');

  await app.navigate('OpportunityDetail', {
    opportunityId: card.id,
    tab: 'documents',
  });
  await getButton(page, /FGTS/).scrollIntoViewIfNeeded();
  await capture('checklist');
  await getButton(page, 'Editar documentos exigidos').click();
  await capture('checklist-edit');
});

test('checklist of a read tender', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  const noticeId = await publishSummarizedTender(server, owner);
  const {data: card} = await owner.api.post('/opportunities', {
    notice_id: noticeId,
  });
  const {buffer} = await fetchSeedCertificate(server, 'federal');
  const flagged = await createDocument(owner, {
    file: new Blob([buffer]),
    expires_at: formatDateInDays(90),
  });
  for (const title of [
    'Hospital de Base',
    'Escola',
    'Creche',
    'Câmara',
    'UPA',
  ]) {
    await createDocument(owner, {type: 'attestation', subtype: '', title});
  }
  await app.open(owner);
  await app.navigate('OpportunityDetail', {
    opportunityId: card.id,
    tab: 'documents',
  });
  await getButton(page, 'Adicionar outra exigência').click();
  await page
    .getByRole('textbox', {name: /Nome do documento/})
    .fill('Carta de solidariedade do fabricante');
  await capture('checklist-add-line');
  await getButton(page, 'Adicionar').last().click();
  await getButton(page, /Carta de solidariedade/).scrollIntoViewIfNeeded();
  await capture('checklist-tender');
  await getButton(page, 'Opções da linha').last().click();
  await capture('checklist-line');
  await getButton(page, 'Escolher do cofre').click();
  await capture('checklist-choice');
  await page.getByRole('radio', {name: 'Creche'}).click();
  await expect(getButton(page, /Atestado.*Creche/)).toBeVisible();

  await app.navigate('DocumentDetail', {documentId: flagged.id});
  await expect(page.getByText(/outra empresa/)).toBeVisible();
  await capture('detail-flagged');
  await app.navigate('Home', VAULT_TAB);
  await page.getByRole('searchbox').fill('cr');
  await capture('list-search');
});

test('read-only', async ({app, capture, page, server}) => {
  const viewer = await server.createAccount({role: 'viewer'});
  const {id} = await createDocument(viewer.owner, {
    expires_at: formatDateInDays(-5),
  });
  await app.open(viewer);
  await app.navigate('DocumentDetail', {documentId: id});
  await expect(page.getByText('Venceu há 5 dias')).toBeVisible();
  await capture('detail-viewer');
  await getButton(page, 'Ver arquivo').click();
  await expect(page.getByText(/danificado/)).toBeVisible();
  await capture('file-damaged');

  await viewer.owner.api.delete(`/documents/${id}`);
  await app.navigate('DocumentDetail', {documentId: id});
  await expect(getButton(page, 'Ir para o cofre')).toBeVisible();
  await capture('detail-deleted');
});

test('loading and error', async ({app, capture, page, server}) => {
  await app.stallRequests('/documents');
  await app.open(await server.signIn('consultancy@example.com'));
  await app.navigate('Home', VAULT_TAB);
  await expect(page.getByRole('heading', {name: 'Cofre'})).toBeVisible();
  await capture('list-loading');
  await app.failRequests('/documents');
  await app.restart();
  await app.navigate('Home', VAULT_TAB);
  await expect(getButton(page, /Tentar/)).toBeVisible();
  await capture('list-error');
});

test('versions', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  await createDocument(owner, {expires_at: formatDateInDays(-5)});
  const {id} = await createDocument(owner, {expires_at: formatDateInDays(10)});
  const {buffer} = await fetchSeedCertificate(server, 'federal');
  for (const dayCount of [-120, -90, -60]) {
    await renewDocument(owner, id, {
      file: new Blob([buffer]),
      issued_at: formatDateInDays(dayCount),
      expires_at: formatDateInDays(dayCount + 180),
    });
  }
  // The seed's certificate has another company's CNPJ, so it supersedes no document.
  await renewDocument(owner, id, {
    issued_at: formatDateInDays(-30),
    expires_at: formatDateInDays(150),
  });
  await app.open(owner);
  await app.navigate('Home', VAULT_TAB);
  await expect(page.getByText('Substituída')).toBeVisible();
  await capture('list-superseded');
  await getButton(page, /Substituída/).click();
  await capture('detail-superseded');

  await app.navigate('DocumentDetail', {documentId: id});
  await getButton(page, /Ver todas/).scrollIntoViewIfNeeded();
  await capture('detail-versions');
  await getButton(page, /Emissão em/)
    .first()
    .click();
  await expect(page.getByText('Página 1 de 1')).toBeVisible();
  await capture('version');
  await getButton(page, 'Excluir versão').click();
  await capture('version-delete');
  await getButton(page, 'Cancelar').click();
  await getButton(page, 'Restaurar esta versão').click();
  await expect(page.getByText(/Versão restaurada/)).toBeVisible();
  await capture('version-restored');

  await getButton(page, 'Renovar').click();
  await app.pickFile(
    getButton(page, 'Escolher arquivo'),
    await fetchSeedCertificate(server, 'federal'),
  );
  await expect(page.getByText(/outra empresa/).last()).toBeVisible();
  await owner.api.delete(`/documents/${id}`);
  await getButton(page, 'Salvar no cofre').click();
  await expect(page.getByText(/ficou nos envios pendentes/)).toBeVisible();
  await app.navigate('Home', VAULT_TAB);
  await expect(getButton(page, 'Salvar como novo')).toBeVisible();
  await capture('list-renewal-of-deleted');
});
