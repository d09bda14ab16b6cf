import {expect, test} from '../support';
import {getButton, getField} from '../support/locators';

test('shortlist', async ({app, capture, page, server}) => {
  await app.open(await server.signIn('owner@example.com'));
  await getButton(page, 'Enviar lista em PDF').click();
  await capture('shortlist-start');

  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').first().click();
  await capture('shortlist-feed');

  await page.getByRole('tab', {name: 'Quadro'}).click();
  await page.getByRole('region').getByRole('checkbox').first().click();
  await capture('shortlist-board');

  await page.getByRole('tab', {name: 'Buscar'}).click();
  await getButton(page, 'Enviar ou exportar').click();
  await capture('shortlist-search-menu');
  await getButton(page, 'Fechar').click();
  await capture('shortlist-search');

  await getButton(page, 'Continuar com 3 licitações').click();
  await getField(page, 'Mensagem (opcional)').fill(
    'Separei as melhores desta semana.',
  );
  await capture('shortlist-sheet');

  await getButton(page, 'Gerar PDF').click();
  await expect(page.getByText(/Página 1 de/).first()).toBeVisible();
  await capture('shortlist-file');
});

async function openDigestSwitch({app, page}, account, options) {
  await app.open(account, options);
  await app.navigate('Settings');
  const digestSwitch = page.getByRole('switch', {
    name: 'Resumo diário por e-mail',
  });
  await digestSwitch.click();
  return digestSwitch;
}

test('digest with push denied', async ({app, capture, page, server}) => {
  const account = await server.signIn('viewer@example.com');
  const digestSwitch = await openDigestSwitch({app, page}, account, {
    device: {pushPermission: 'denied'},
  });
  await expect(digestSwitch).toBeChecked();
  await capture('digest-enabled');
  await digestSwitch.click();
});

test('digest with no gateway and an unverified address', async ({
  app,
  capture,
  page,
  server,
}) => {
  await page.route('**/alert-preferences', route =>
    route.fulfill({json: {disabled_kinds: [], is_push_available: false}}),
  );
  await openDigestSwitch({app, page}, await server.createAccount());
  await capture('digest-unverified');
});
