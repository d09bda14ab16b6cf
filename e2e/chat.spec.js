import {expect, test} from './support';
import {getButton} from './support/locators';
import {publishSummarizedTender} from './support/tender';

test('acceptance 11: the agent chat on the free tier shows the gate, which leads to Subscription', async ({
  app,
  page,
  server,
}) => {
  await app.open(await server.createAccount({tier: 'free'}));
  await app.navigate('Home', {screen: 'More'});

  await page.getByRole('button', {name: /Assistente/}).click();
  await expect(page.getByLabel('Pergunte algo')).toHaveCount(0);
  await page.getByRole('button', {name: /planos/}).click();

  await expect(page.getByRole('button', {name: /Restaurar/})).toBeVisible();
});

test('an answer about a notice cites the page, which opens', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  const noticeId = await publishSummarizedTender(server, owner);
  await app.open(owner);
  await app.navigate('NoticeDetail', {noticeId});

  await getButton(page, 'Perguntar').click();
  await getButton(page, 'Qual é o prazo de entrega?').click();
  await getButton(page, 'p. 5 · Edital').click();

  await expect(page.getByTestId('pdf-page-5')).toBeInViewport();
});
