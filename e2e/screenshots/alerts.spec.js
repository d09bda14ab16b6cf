import {expect, formatPncpTime, revisePncpRecord, test} from '../support';
import {createCardWithDeadline} from '../support/boardDriver';
import {getButton} from '../support/locators';

test('inbox', async ({app, capture, page, server}) => {
  await app.open(await server.signIn('consultancy@example.com'), {
    device: {pushPermission: 'granted'},
  });
  await app.navigate('Alerts');
  await expect(page.getByRole('heading', {name: 'Hoje'})).toBeVisible();
  await capture('inbox');
  await app.goOffline();
  await capture('offline');
});

test('read state', async ({app, capture, page, server}) => {
  const owner = await server.createAccount();
  const revisions = [
    {situacaoCompraId: 2},
    {dataEncerramentoProposta: formatPncpTime({hours: 50})},
  ];
  for (const revision of revisions) {
    const {record} = await createCardWithDeadline(owner, {hours: 20});
    await server.publishNotices([revisePncpRecord(record, revision)]);
    await server.runJobs();
  }
  const {data} = await owner.api.get('/alerts');
  await owner.api.post(`/alerts/${data.items.at(-1).id}/read`);
  await app.open(owner);
  await app.navigate('Alerts');
  await expect(page.getByText('Licitação revogada')).toBeVisible();
  await capture('partly-read');
  await getButton(page, 'Marcar todos como lidos').click();
  await page.getByText('Não lidos').click();
  await expect(page.getByText('Você está em dia')).toBeVisible();
  await capture('all-read');
});

test('empty and settings', async ({app, capture, page, server}) => {
  await app.open(await server.createAccount(), {
    device: {pushPermission: 'denied'},
  });
  await app.navigate('Alerts');
  await expect(page.getByText('Nenhum alerta por enquanto')).toBeVisible();
  await capture('empty');
  await app.navigate('Settings');
  await expect(page.getByRole('switch', {name: 'Prazos'})).toBeVisible();
  await capture('settings-denied');
});

test('loading and error', async ({app, capture, page, server}) => {
  await app.stallRequests('/alerts');
  await app.open(await server.createAccount(), {
    device: {pushPermission: 'granted'},
  });
  await app.navigate('Alerts');
  await expect(page.getByRole('heading', {name: 'Alertas'})).toBeVisible();
  await capture('loading');
  await app.failRequests('/alerts');
  await app.restart();
  await app.navigate('Alerts');
  await expect(getButton(page, /Tentar/)).toBeVisible();
  await capture('error');
});
