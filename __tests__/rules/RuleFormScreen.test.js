import {fireEventAsync, screen, waitFor} from '@testing-library/react-native';
import {apiMock} from '../support';
import {pressButton} from '../support/pressControl';
import {renderForm, saveRule, typeOffer} from './ruleForm';

const SAVED_SEARCH = {
  id: 'rule-1',
  name: 'Pregões de SP',
  keywords: ['papel'],
  ufs: ['SP'],
  is_region_required: false,
  min_value: '5000.00',
  modality_codes: [6],
  modality_names: ['Pregão eletrônico'],
  portals: ['BLL'],
};
async function pickState(name) {
  await pressButton('Estados');
  await fireEventAsync.press(await screen.findByLabelText(name));
  await pressButton('Aplicar');
}

test('the 7-day count follows the typing', async () => {
  await renderForm();

  await typeOffer('pneus');

  expect(await screen.findByText('1.284')).toBeOnTheScreen();
});

test('an estimated count is marked', async () => {
  await renderForm({preview: {is_estimate: true}});

  await typeOffer('pneus');

  expect(await screen.findByText('~1.284')).toBeOnTheScreen();
});

test('the preview lists what the exclusions remove', async () => {
  const notice = {id: 'a', title: 'Recapagem de pneus', agency: 'DER'};
  await renderForm({
    preview: {excluded_count: 7, excluded_examples: [{score: 100, notice}]},
  });

  await typeOffer('pneus');
  await fireEventAsync.press(await screen.findByText('7 excluídas'));

  expect(screen.getByText('Recapagem de pneus')).toBeOnTheScreen();
});

test('the preview of an invalid rule names the cause', async () => {
  await renderForm();
  apiMock.onPost('/rules/preview').reply(422, {code: 'keyword_empty'});

  await typeOffer('pneus');

  expect(await screen.findByText(/só símbolos/)).toBeOnTheScreen();
});

test('an automatic name is left for the server to derive again', async () => {
  await renderForm({
    rules: [{...SAVED_SEARCH, has_automatic_name: true}],
    params: {ruleId: 'rule-1'},
  });

  expect(await saveRule('patch', '/rules/rule-1')).not.toHaveProperty('name');
});

test('the first region turns the region switch on', async () => {
  await renderForm();

  await pickState(/Bahia/);

  expect(await saveRule()).toMatchObject({
    ufs: ['BA'],
    is_region_required: true,
  });
});

test('a second region leaves the region switch off', async () => {
  await renderForm({params: {initialValues: {ufs: ['SP']}}});

  await pickState(/Bahia/);

  expect(await saveRule()).toMatchObject({
    ufs: ['SP', 'BA'],
    is_region_required: false,
  });
});

test('editing keeps the filters of a saved search that were not removed', async () => {
  await renderForm({rules: [SAVED_SEARCH], params: {ruleId: 'rule-1'}});

  await pressButton('Remover Pregão eletrônico');

  expect(await saveRule('patch', '/rules/rule-1')).toEqual({
    modality_codes: [],
    previous: {modality_codes: [6]},
  });
});

test('saving the first rule asks for the push permission', async () => {
  const {services} = await renderForm({
    params: {isFirstRun: true},
    device: {pushPermission: 'undetermined'},
  });

  await typeOffer('pneus');
  await saveRule();

  await waitFor(() =>
    expect(services.device.getState().pushPermission).toBe('granted'),
  );
});

test('saving the first rule closes the form', async () => {
  const {goBack} = await renderForm({params: {isFirstRun: true}});

  await typeOffer('pneus');
  await saveRule();

  await waitFor(() => expect(goBack).toHaveBeenCalledTimes(1));
});

test('a failed save keeps the input', async () => {
  await renderForm();
  apiMock.onPost('/rules').networkError();

  await typeOffer('pneus');
  await pressButton('Salvar');

  expect(await screen.findByText(/Verifique sua conexão/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('pneus')).toBeOnTheScreen();
});

test('a rule is deleted after confirmation', async () => {
  await renderForm({rules: [SAVED_SEARCH], params: {ruleId: 'rule-1'}});
  apiMock.onDelete('/rules/rule-1').reply(204);

  await pressButton('Excluir regra');
  await pressButton('Excluir');

  expect(await screen.findByText('Regra excluída.')).toBeOnTheScreen();
});

test('a second rule on the free tier leads to the plans', async () => {
  const {navigate} = await renderForm({rules: [SAVED_SEARCH], tier: 'free'});

  await pressButton('Ver planos');

  expect(navigate).toHaveBeenCalledWith('Subscription', {feature: 'rules'});
});
