import {expect, test} from '../support';
import {getButton} from '../support/locators';
import {publishSummarizedTender} from '../support/tender';

test('conversation', async ({app, capture, page, server}) => {
  const owner = await server.signIn('owner@example.com');
  const noticeId = await publishSummarizedTender(server, owner);
  await app.open(owner);
  await app.navigate('Chat');
  await expect(page.getByText('Como posso ajudar?')).toBeVisible();
  await capture('empty');

  await getButton(page, 'Escolher o assunto').click();
  await expect(getButton(page, 'Catálogo')).toBeVisible();
  await capture('subject');
  await getButton(page, 'Fechar').click();

  await getButton(page, 'Voltar').click();
  await app.navigate('Chat', {noticeId});
  await getButton(page, 'Qual é o prazo de entrega?').click();
  await expect(getButton(page, 'p. 5 · Edital')).toBeVisible();
  await capture('fact');
  await getButton(page, 'Minha documentação está em dia?').click();
  await expect(page.getByText(/Válidos no cofre/)).toBeVisible();
  await capture('notice');

  await getButton(page, 'Remover o assunto').click();
  await getButton(page, 'Quais são as melhores oportunidades?').click();
  await expect(page.getByText(/suas melhores oportunidades/)).toBeVisible();
  await capture('citations');

  await app.failRequests('/chat/messages', {
    status: 503,
    code: 'ai_unavailable',
  });
  await getButton(page, 'Quais são os próximos prazos?').click();
  await expect(page.getByText(/está indisponível/)).toBeVisible();
  await capture('unavailable');

  await app.restoreRequests();
  await app.restart();
  await app.navigate('Chat', {noticeId});
  await expect(page.getByText(/sobre outro assunto/)).toBeVisible();
  await capture('unanswered-elsewhere');
  await page.getByText('Ver pergunta').click();
  await capture('unanswered-after-restart');

  await app.stallRequests('/chat/messages');
  await page.getByText(/^Tentar/).click();
  await expect(page.getByText('Consultando as fontes…')).toBeVisible();
  await capture('waiting');

  await app.goOffline();
  await getButton(page, 'Mais opções').click();
  await capture('offline-menu');
});

test('with a model', async ({app, capture, page, server}) => {
  const buildBlock = (text, values) => ({
    kind: 'paragraph',
    depth: 0,
    spans: [{text}],
    ...values,
  });
  const blocks = [
    buildBlock('Prazos da licitação', {kind: 'heading'}),
    buildBlock('Impugnação até 15/01 (estimativa).', {depth: 1, marker: '1.'}),
    buildBlock('Entrega parcelada:', {depth: 1, marker: '2.'}),
    buildBlock('Lote 1, em 10 dias…', {depth: 2, marker: '•'}),
    buildBlock('', {
      spans: [{text: 'A resposta foi cortada antes do fim.', is_bold: true}],
    }),
  ];
  const items = [{id: '1', role: 'agent', blocks, citations: []}];
  await app.open(await server.createAccount());
  await page.route('**/chat/consent', route =>
    route.fulfill({
      json: {
        is_granted: route.request().method() === 'PUT',
        is_built_in: false,
      },
    }),
  );
  await page.route('**/chat/messages*', route =>
    route.fulfill({json: {items, next_cursor: null}}),
  );
  await app.navigate('Chat');
  await expect(page.getByText('O que é enviado')).toBeVisible();
  await capture('consent');

  await getButton(page, 'Autorizar e continuar').click();
  await expect(page.getByText('Prazos da licitação')).toBeVisible();
  await capture('markdown');
});

for (const [name, options, text] of [
  ['gate', {tier: 'free'}, /planos/],
  ['viewer', {role: 'viewer'}, /peça o papel de analista/],
]) {
  test(name, async ({app, capture, page, server}) => {
    await app.open(await server.createAccount(options));
    await app.navigate('Chat');
    await expect(page.getByText(text).last()).toBeVisible();
    await capture(name);
  });
}
