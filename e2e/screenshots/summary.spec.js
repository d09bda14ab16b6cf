import {test} from '../support';
import {getButton} from '../support/locators';
import {publishSummarizedTender, publishTender} from '../support/tender';

function scrollToCard(page) {
  return page
    .getByText('O que o edital exige')
    .evaluate(title => title.parentElement.parentElement.scrollIntoView());
}

test('summary', async ({app, capture, page, server}) => {
  const noticeId = await publishTender(server);
  await app.open(await server.createAccount());
  await app.navigate('NoticeDetail', {noticeId});
  await getButton(page, 'Ler o edital').waitFor();
  await scrollToCard(page);
  await capture('not-requested');

  await getButton(page, 'Ler o edital').click();
  await page.getByText(/Lendo o edital/).waitFor();
  await capture('pending');

  await server.runJobs();
  const deliveryRow = getButton(page, 'Entrega 10 dias p. 5');
  await deliveryRow.waitFor();
  await scrollToCard(page);
  await capture('ready');

  await deliveryRow.click();
  await getButton(page, 'Abrir a página 5').waitFor();
  await capture('passage');
});

for (const [name, changes, text] of [
  ['scanned', {status: 'scanned'}, /digitalizado como imagem/],
  ['no-documents', {status: 'no_documents'}, /Ainda não há um edital/],
  ['failed', {status: 'failed'}, /baixar ou abrir o edital/],
  [
    'partial',
    {is_partial: true, page_count: 89, unreadable_page_count: 19},
    /19 de 89 páginas/,
  ],
]) {
  test(name, async ({app, capture, page, server}) => {
    const owner = await server.createAccount();
    const noticeId = await publishSummarizedTender(server, owner);
    const {data: summary} = await owner.api.get(`/notices/${noticeId}/summary`);
    await page.route('**/notices/**/summary', route =>
      route.fulfill({json: {...summary, ...changes}}),
    );
    await app.open(owner);
    await app.navigate('NoticeDetail', {noticeId});
    await page.getByText(text).waitFor();
    await scrollToCard(page);
    await capture(name);
  });
}
