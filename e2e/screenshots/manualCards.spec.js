import {expect, test} from '../support';
import {getButton, getField} from '../support/locators';

test('manual card', async ({app, capture, page, server}) => {
  await app.open(await server.signIn('owner@example.com'));
  await app.navigate('Home', {screen: 'Board'});
  await expect(getButton(page, 'Novo cartão')).toBeVisible();
  await capture('board');
  await getButton(page, 'Novo cartão').click();
  await expect(getField(page, 'Comprador')).toBeVisible();
  await capture('form');

  await getButton(page, 'Adicionar ao quadro').click();
  await capture('invalid');

  await getField(page, 'O que será comprado').fill('Papel toalha e sabonete');
  await getField(page, 'Comprador').fill('Santa Casa de Misericórdia');
  await getField(page, 'Valor estimado').fill('12.500');
  await getButton(page, 'Adicionar ao quadro').click();
  await expect(getButton(page, 'Editar dados')).toBeVisible();
  await capture('card');

  await getButton(page, 'Editar dados').click();
  await expect(getButton(page, 'Salvar')).toBeVisible();
  await capture('edit');
});
