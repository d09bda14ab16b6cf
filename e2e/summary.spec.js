import {expect, test} from './support';
import {getButton} from './support/locators';
import {publishSummarizedTender, publishTender} from './support/tender';

test('a requested summary appears once the worker has read the tender', async ({
  app,
  page,
  server,
}) => {
  const noticeId = await publishTender(server);
  await app.open(await server.createAccount());
  await app.navigate('NoticeDetail', {noticeId});

  await getButton(page, 'Ler o edital').click();
  await expect(page.getByText(/Lendo o edital/)).toBeVisible();
  await server.runJobs();

  await expect(getButton(page, 'Entrega 10 dias p. 5')).toBeVisible();
});

test('one tap adds the required documents to the checklist', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  const noticeId = await publishSummarizedTender(server, owner);
  await app.open(owner);
  await app.navigate('NoticeDetail', {noticeId});

  await getButton(page, 'Incluir no checklist').click();

  await expect(page.getByText(/exigidos estão no checklist/)).toBeVisible();
  const {data} = await owner.api.get('/opportunities', {
    params: {notice_id: noticeId},
  });
  expect(data.items[0].required_doc_types).toEqual(
    expect.arrayContaining(['attestation', 'balance_sheet', 'bankruptcy']),
  );
});
