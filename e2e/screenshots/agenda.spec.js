import {buildPncpRecord, expect, formatPncpTime, test} from '../support';

test('consultancy', async ({app, page, server, capture}) => {
  const firstClient = await server.createAccount();
  const secondClient = await server.addOrganization(firstClient, {
    legalName: 'Papelaria e Informática Boa Vista do Sul Ltda',
  });
  await app.open(firstClient);
  await app.navigate('Agenda');
  await expect(page.getByText('Nenhum prazo à vista')).toBeVisible();
  await capture('empty');

  const records = [
    buildPncpRecord({dataEncerramentoProposta: formatPncpTime({days: 1})}),
    buildPncpRecord({
      objetoCompra: 'Aquisição de papel A4 e material de expediente',
    }),
  ];
  await server.publishNotices(records);
  for (const [index, client] of [firstClient, secondClient].entries()) {
    await client.api.post('/opportunities', {
      notice_id: records[index].numeroControlePNCP,
    });
  }
  await app.restart();
  await app.navigate('Agenda');
  await expect(page.getByText('Amanhã,')).toBeVisible();
  await capture('consultancy');

  await app.goOffline();
  await capture('offline');
});

test('one organization', async ({app, page, server, capture}) => {
  await app.stallRequests('/agenda');
  await app.open(await server.signIn('owner@example.com'));
  await app.navigate('Agenda');
  await expect(page.getByRole('heading', {name: 'Agenda'})).toBeVisible();
  await capture('loading');

  await app.failRequests('/agenda');
  await app.restart();
  await app.navigate('Agenda');
  const retryButton = page.getByRole('button', {name: 'Tentar novamente'});
  await expect(retryButton).toBeVisible();
  await capture('error');

  await app.restoreRequests();
  await retryButton.click();
  await expect(page.getByText('Propostas até').first()).toBeVisible();
  await capture('list');
});

test('calendar address', async ({app, page, server, capture}) => {
  await app.open(await server.createAccount());
  await app.navigate('CalendarSubscription');
  const createButton = page.getByRole('button', {name: 'Criar endereço'});
  await expect(createButton).toBeVisible();
  await capture('calendar-intro');

  await createButton.click();
  await expect(page.getByText('Seu endereço secreto')).toBeVisible();
  await capture('calendar-address');

  await app.restart();
  await app.navigate('CalendarSubscription');
  await expect(page.getByText('Endereço ativo')).toBeVisible();
  await capture('calendar-active');
});
