import {expect, test} from './support';
import {getButton, getField} from './support/locators';
import {createSubmittedBid, COMPETITOR} from './support/outcomes';

test('an alert leads to a partial win, which a person confirms', async ({
  app,
  page,
}) => {
  const {account, path, ownSupplier, publishItemResults} =
    await createSubmittedBid();
  await publishItemResults(ownSupplier, COMPETITOR);
  await app.open(account);
  await app.navigate('Alerts');

  await getButton(page, /Sua empresa venceu: confirme/).click();
  await getButton(page, 'Confirmar como Ganha').click();
  await expect(getField(page, 'Valor ganho')).toHaveValue('900,00');
  await getButton(page, 'Mover').click();

  await expect
    .poll(async () => (await account.api.get(path)).data)
    .toMatchObject({stage: 'awarded', awarded_value: '900.00'});
});

test('a lost bid shows by how much, and the winner of each item', async ({
  app,
  page,
}) => {
  const {account, card, publishItemResults} = await createSubmittedBid();
  await publishItemResults(COMPETITOR, {
    ...COMPETITOR,
    valorUnitarioHomologado: 8,
  });
  await app.open(account);
  await app.navigate('OpportunityDetail', {opportunityId: card.id});

  await expect(page.getByText(/300,00 \(15%\) abaixo do seu/)).toBeVisible();
  await getButton(page, 'Ver o resultado de cada item').click();

  await expect(
    getButton(page, /Vencedor.*8,00.*Concorrente de Exemplo Ltda/),
  ).toBeVisible();
});
