import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {apiMock, getRequestBodies} from '../support';
import {pressButton} from '../support/pressControl';
import {renderForm, saveRule, typeOffer, typeText} from './ruleForm';

function renderSavedRule(values, options) {
  return renderForm({
    rules: [{id: 'rule-1', name: 'Pneus', ...values}],
    params: {ruleId: 'rule-1'},
    ...options,
  });
}

const updateRule = () => saveRule('patch', '/rules/rule-1');

test('words typed just before saving give a complete rule', async () => {
  await renderForm();

  await typeOffer('pneus e baterias');

  expect(await saveRule()).toMatchObject({
    cnae_codes: ['4530705', '4530703'],
    keywords: ['pneu ou câmara de ar ou bateria'],
  });
});

test('the trade, its words and its codes are shown', async () => {
  await renderForm();

  await typeOffer('pneus');

  expect(await screen.findByText('Pneus e câmaras')).toBeOnTheScreen();
  expect(screen.getByText('câmara de ar')).toBeOnTheScreen();
  expect(screen.getByText('4530-7/05')).toBeOnTheScreen();
});

test('retyping replaces the earlier trade', async () => {
  await renderForm();
  await typeOffer('pneus');
  await screen.findByText('Pneus e câmaras');

  await typeOffer('baterias');

  expect((await saveRule()).keywords).toEqual(['bateria']);
});

test('a removed word stays removed when the typing goes on', async () => {
  await renderForm();
  await typeOffer('pneus');
  await pressButton('Remover câmara de ar');

  await typeOffer('pneus e baterias');

  expect((await saveRule()).keywords).toEqual(['pneu ou bateria']);
});

test('removing a trade removes its words and codes', async () => {
  await renderForm();
  await typeOffer('pneus e baterias');

  await pressButton('Remover Pneus e câmaras');

  expect(await saveRule()).toMatchObject({
    cnae_codes: ['4530703'],
    keywords: ['bateria'],
  });
});

test('a trade is picked from the filtered list', async () => {
  await renderForm();
  await pressButton('Ver ramos');

  await typeText('Filtrar ramos', 'camara');
  await screen.findByText('Pneus e câmaras');
  expect(screen.queryByText('Baterias automotivas')).toBeNull();
  await pressButton('Pneus e câmaras');

  expect((await saveRule()).keywords).toEqual(['pneu ou câmara de ar']);
});

test('a code brings the words of its trade', async () => {
  await renderForm();
  apiMock
    .onPost('/rules/suggestions')
    .reply(200, {cnaes: [{code: '4530703', name: 'Varejo de peças'}]});
  apiMock.onGet(/cnaes/).reply(200, {items: []});
  await pressButton('Usar meu CNAE');

  await typeText('Código, atividade ou produto', '4530703');
  await pressButton('Varejo de peças');

  expect((await saveRule()).keywords).toEqual(['bateria']);
});

test('a word of no known trade is reported and kept', async () => {
  await renderForm();

  await typeOffer('zorbex');

  expect(await screen.findByText(/o ramo de “zorbex”/)).toBeOnTheScreen();
  expect((await saveRule()).keywords).toEqual(['zorbex']);
});

test('a rule is not saved without its draft', async () => {
  await renderForm();
  apiMock.onPost('/rules/draft').networkError();

  await typeOffer('pneus');
  await pressButton('Salvar');

  expect(await screen.findByText(/Verifique sua conexão/)).toBeOnTheScreen();
  expect(getRequestBodies('post', '/rules')).toEqual([]);
});

test('a rule with no criteria is not sent', async () => {
  await renderForm();

  await pressButton('Salvar');

  expect(await screen.findByText(/Diga o que você vende/)).toBeOnTheScreen();
  expect(getRequestBodies('post', '/rules')).toEqual([]);
});

test('opening and saving a rule leaves its terms as they were', async () => {
  const keywords = ['pneu', 'roda ou aro'];
  await renderSavedRule({keywords, trade_ids: ['tires']});
  await screen.findByText('Pneus e câmaras');

  expect(await updateRule()).toEqual({previous: {}});
});

test('typing a trade and erasing it keeps the saved words', async () => {
  await renderSavedRule({keywords: ['pneu']});
  await typeOffer('pneus');
  await screen.findByText('Pneus e câmaras');

  await typeOffer('');

  await waitFor(() =>
    expect(screen.queryByText('câmara de ar')).not.toBeOnTheScreen(),
  );
  expect(screen.getByText('pneu')).toBeOnTheScreen();
});

test('removing a trade of a saved rule removes its saved words', async () => {
  await renderSavedRule({
    keywords: ['pneu ou bateria'],
    trade_ids: ['tires', 'batteries'],
  });

  await pressButton('Remover Pneus e câmaras');

  expect((await updateRule()).keywords).toEqual(['bateria']);
});

test('an incomplete rule is completed in one tap', async () => {
  await renderSavedRule({keywords: ['pneus', 'baterias'], is_incomplete: true});

  await pressButton('Completar a regra');
  await screen.findByText(/Regra completada/);

  expect(await updateRule()).toMatchObject({
    cnae_codes: ['4530705', '4530703'],
    keywords: ['pneu ou câmara de ar ou bateria'],
  });
});

test('typed keywords are split at commas and saved without being added', async () => {
  await renderSavedRule({keywords: ['fio']});

  await typeText('Palavras-chave', 'cabo 2,5 mm, lâmpada; lâmpada,');

  expect((await updateRule()).keywords).toEqual([
    'fio ou cabo 2,5 mm ou lâmpada',
  ]);
});

test.each(['Palavras-chave', 'Palavras a excluir'])(
  'a minus sign in "%s" makes an exclusion',
  async label => {
    await renderSavedRule({keywords: ['pneu'], excluded_keywords: []});

    await typeText(label, '-recapagem, -mão de obra');
    await fireEventAsync(screen.getByLabelText(label), 'submitEditing');

    expect(await updateRule()).toEqual({
      excluded_keywords: ['recapagem', 'mão de obra'],
      previous: {excluded_keywords: []},
    });
  },
);

test('31 separate keywords are not sent', async () => {
  await renderSavedRule({keywords: ['fio', 'cabo']});

  const words = Array.from({length: 29}, (_, index) => `item${index}`);
  await typeText('Palavras-chave', words.join());
  await pressButton('Salvar');

  expect(await screen.findByText(/no máximo 30/)).toBeOnTheScreen();
  expect(getRequestBodies('patch', '/rules/rule-1')).toEqual([]);
});

test('diluted keywords are joined in one tap', async () => {
  const keyword_join = {feed_count: 1284, alert_count: 40};
  await renderSavedRule(
    {keywords: ['alfa', 'beta']},
    {preview: {keyword_join}},
  );

  expect(await screen.findByText(/iriam de 2 para 40/)).toBeOnTheScreen();
  await pressButton('Juntar as palavras');

  expect((await updateRule()).keywords).toEqual(['alfa ou beta']);
});
