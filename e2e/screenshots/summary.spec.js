import {test} from '../support';
import {getButton} from '../support/locators';
import {publishTender} from '../support/tender';

test('summary', async ({app, capture, page, server}) => {
  const noticeId = await publishTender(server);
  const scrollToCard = () =>
    page
      .getByText('O que o edital exige')
      .evaluate(title => title.parentElement.parentElement.scrollIntoView());
  await app.open(await server.createAccount());
  await app.navigate('NoticeDetail', {noticeId});
  await getButton(page, 'Ler o edital').waitFor();
  await scrollToCard();
  await capture('not-requested');

  await getButton(page, 'Ler o edital').click();
  await page.getByText(/Lendo o edital/).waitFor();
  await capture('pending');

  await server.runJobs();
  const deliveryRow = getButton(page, 'Entrega 10 dias p. 5');
  await deliveryRow.waitFor();
  await scrollToCard();
  await capture('ready');

  await deliveryRow.click();
  await getButton(page, 'Abrir a página 5').waitFor();
  await capture('passage');
});
