import {expect, test} from '../support';
import {getCard, openBoard} from '../support/boardDriver';
import {getButton} from '../support/locators';
import {createSubmittedBid, COMPETITOR} from '../support/outcomes';

async function openCard(app, account, card) {
  await app.open(account);
  await app.navigate('OpportunityDetail', {opportunityId: card.id});
}

test('seeded results', async ({app, capture, page, server}) => {
  const account = await server.signIn('owner@example.com');
  await app.open(account);
  await app.navigate('Alerts');
  await getButton(page, /Sua empresa venceu: confirme/).click();
  await expect(getButton(page, 'Confirmar como Ganha')).toBeVisible();
  await capture('won');
  await getButton(page, 'Confirmar como Ganha').click();
  await capture('confirm');
  await getButton(page, 'Fechar').click();
  await getButton(page, 'Ver o resultado de cada item').click();
  await getButton(page, /^Vencedor/)
    .first()
    .scrollIntoViewIfNeeded();
  await capture('items');
});

test('seeded loss', async ({app, capture, page, server}) => {
  await openBoard(app, await server.signIn('owner@example.com'), 'lost');
  await getCard(page, 'Perdida').click();
  await expect(page.getByText('Outro fornecedor venceu')).toBeVisible();
  await capture('lost-confirmed');
});

test('loss', async ({app, capture, page}) => {
  const {account, card, publishItemResults} = await createSubmittedBid();
  await publishItemResults(COMPETITOR, {
    tipoPessoa: 'PF',
    valorUnitarioHomologado: 8,
  });
  await openCard(app, account, card);
  await expect(getButton(page, 'Confirmar como Perdida')).toBeVisible();
  await capture('lost');
});

test('later items and a cancellation', async ({app, capture, page}) => {
  const {account, card, path, ownSupplier, publishItemResults} =
    await createSubmittedBid();
  await account.api.post(`${path}/moves`, {
    to_stage: 'awarded',
    awarded_value: '900.00',
  });
  await publishItemResults(ownSupplier, ownSupplier);
  await openCard(app, account, card);
  await expect(getButton(page, 'Usar o valor do portal')).toBeVisible();
  await capture('other-value');

  const cancelled = {...ownSupplier, situacaoCompraItemResultadoId: 2};
  await publishItemResults(cancelled, cancelled);
  await app.navigate('Alerts');
  await getButton(page, /O resultado mudou/).waitFor();
  await capture('alerts');
  await getButton(page, /O resultado mudou/).click();
  await expect(getButton(page, 'Reabrir para corrigir')).toBeVisible();
  await capture('withdrawn');
});
