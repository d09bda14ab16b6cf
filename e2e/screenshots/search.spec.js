import {expect, test} from '../support';
import {getButton, getField} from '../support/locators';
import {buildHospitalRecord, openSearch, submitSearch} from '../support/search';

async function searchAndWaitForText(page, text, expectedText) {
  await submitSearch(page, text);
  await expect(page.getByText(expectedText).last()).toBeVisible();
}

test('results', async ({app, page, server, capture}) => {
  await openSearch(app, await server.createAccount());
  await expect(page.getByText(/^\d+ licitações/)).toBeVisible();
  await capture('start');
  await searchAndWaitForText(page, 'papel toalha', /^Item \d+:/);
  await capture('results');
  await searchAndWaitForText(page, 'xilofone', 'Nada encontrado');
  await capture('empty-filtered');
  await getButton(page, 'Buscar sem filtros').click();
  await expect(page.getByText('busca a expressão exata')).toBeVisible();
  await capture('empty');
  await searchAndWaitForText(page, 'papel '.repeat(40), 'Busca longa demais');
  await capture('too-long');
  await searchAndWaitForText(page, '', 'Buscas recentes');
  await capture('recent');
});

test('reading of the text', async ({app, page, server, capture}) => {
  const record = buildHospitalRecord();
  await server.publishNotices([record]);
  await openSearch(app, await server.createAccount());
  await page.getByRole('searchbox').fill('dedetiz');
  await expect(page.getByText('Inclui dedetização.')).toBeVisible();
  await capture('completions');
  await searchAndWaitForText(
    page,
    'detetização hospital dourados',
    /^Mostrando/,
  );
  await capture('corrected');
  await getButton(page, 'Remover controle de pragas').click();
  await getButton(page, 'Buscar como digitei').click();
  await expect(page.getByText(/como foi digitado/)).toBeVisible();
  await capture('exact');
  await searchAndWaitForText(
    page,
    record.numeroControlePNCP,
    /identifica a licitação/,
  );
  await capture('reference');
  await searchAndWaitForText(
    page,
    'https://example.com/edital/1',
    /Ainda não temos/,
  );
  await capture('reference-empty');
});

test('buyers', async ({app, page, server, capture}) => {
  const record = buildHospitalRecord();
  await server.publishNotices([record]);
  await openSearch(app, await server.createAccount());
  await getButton(page, 'Órgão').click();
  await page.getByRole('searchbox').last().fill('ebserh');
  await expect(page.getByText(/· Dourados\/MS$/).first()).toBeVisible();
  await capture('filter-buyer');
  await page
    .getByText(/· Dourados\/MS$/)
    .first()
    .click();
  await getButton(page, 'Seguir este órgão').click();
  await capture('follow');
  await getButton(page, 'Criar regra').click();
  await getButton(page, 'Ver regra').click();
  await expect(page.getByText('Busca monitorada')).toBeVisible();
  await capture('rule');
  await getButton(page, 'Editar na busca').click();
  await expect(getButton(page, 'Atualizar a regra')).toBeVisible();
  await capture('rule-editing');
  await app.navigate('NoticeDetail', {noticeId: record.numeroControlePNCP});
  await page.getByText('Seguir esta unidade').scrollIntoViewIfNeeded();
  await capture('notice-buyer');
});

test('sheets', async ({app, page, server, capture}) => {
  await openSearch(app, await server.createAccount());
  await getButton(page, 'Estado').click();
  await page.getByRole('checkbox', {name: 'São Paulo (SP)'}).click();
  await capture('filter-state');
  await getButton(page, 'Aplicar').click();
  await getButton(page, 'Modalidade').click();
  await page.getByRole('checkbox', {name: 'Dispensa'}).click();
  await capture('filter-modality');
  await getButton(page, 'Aplicar').click();
  await getButton(page, 'Prazo').click();
  await getButton(page, '15 dias').click();
  await capture('filter-deadline');
  await getButton(page, 'Aplicar').click();
  await getButton(page, 'Valor').click();
  await getField(page, 'Valor mínimo').fill('80000');
  await getField(page, 'Valor máximo').fill('500');
  await getButton(page, 'Aplicar').click();
  await capture('filter-value');
  await getButton(page, 'Fechar').click();
  await getButton(page, 'Filtros').click();
  await capture('filter-all');
  await getButton(page, 'Fechar').click();
  await page.getByText('Mais recentes').click();
  await capture('order');
});

test('saving', async ({app, page, server, capture}) => {
  await openSearch(app, await server.signIn('free@example.com'));
  await getButton(page, 'Prazo').click();
  await getButton(page, '30 dias').click();
  await getButton(page, 'Aplicar').click();
  await searchAndWaitForText(page, 'papel toalha', /^Item \d+:/);
  await getButton(page, 'Monitorar esta busca').click();
  await capture('save');
  await getButton(page, 'Criar regra').click();
  await expect(getButton(page, 'Editar a regra atual')).toBeVisible();
  await capture('save-gate');
});

test('failures', async ({app, page, server, capture}) => {
  await app.stallRequests('/notices');
  await openSearch(app, await server.signIn('viewer@example.com'));
  await expect(page.getByText('Mais recentes')).toBeVisible();
  await capture('loading');
  await app.failRequests('/notices');
  await searchAndWaitForText(page, 'pneu', 'Não foi possível carregar');
  await capture('error');
  await app.goOffline();
  await searchAndWaitForText(page, 'luva', 'Tentar novamente');
  await capture('offline');
});
