import {expect, test} from './support';
import {getButton, getField} from './support/locators';

const FIELDS = {title: 'Pneus para as ambulâncias', agency: 'Santa Casa'};

test('an e-mailed quotation becomes a card', async ({app, page, server}) => {
  const owner = await server.createAccount();
  await app.open(owner);
  await app.navigate('Home', {screen: 'Board'});

  await getButton(page, 'Novo cartão').click();
  await getField(page, 'O que será comprado').fill(FIELDS.title);
  await getField(page, 'Comprador').fill(FIELDS.agency);
  await getButton(page, 'Prazo da proposta').click();
  await app.pickDate('2099-03-10');
  await getField(page, 'Valor estimado').fill('12.500');
  await getButton(page, 'Adicionar ao quadro').click();

  await expect(getButton(page, 'Editar dados')).toBeVisible();
  const {data} = await owner.api.get('/opportunities');
  expect(data.items.map(card => card.notice)).toMatchObject([
    {
      ...FIELDS,
      estimated_value: '12500.00',
      proposal_deadline: '2099-03-11T02:59:00Z',
    },
  ]);
});

test('an edit keeps what a teammate changed meanwhile', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  const {data: card} = await owner.api.post('/manual-cards', FIELDS);
  await app.open(owner);
  await app.navigate('OpportunityDetail', {opportunityId: card.id});
  await getButton(page, 'Editar dados').click();
  await getField(page, 'Comprador').fill('Santa Casa de Avaré');
  await owner.api.patch(`/manual-cards/${card.id}`, {number: '7/2027'});

  await getButton(page, 'Salvar').click();

  await expect(page.getByText('Santa Casa de Avaré').first()).toBeVisible();
  await expect(page.getByText('Cotação 7/2027').first()).toBeVisible();
});

test('a link to a manual notice opens its card', async ({
  app,
  page,
  server,
}) => {
  const owner = await server.createAccount();
  await owner.api.post('/manual-cards', FIELDS);
  const {data} = await owner.api.get('/opportunities');
  await app.open(owner);

  await app.navigate('NoticeDetail', {noticeId: data.items[0].notice_id});

  await expect(getButton(page, 'Editar dados')).toBeVisible();
});
