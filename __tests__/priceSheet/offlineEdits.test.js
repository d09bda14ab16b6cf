import {act, screen} from '@testing-library/react-native';
import {openRoute} from '../../src/navigation/openRoute';
import {useToastStore} from '../../src/stores/toastStore';
import {apiMock} from '../support';
import {pressControl} from '../support/pressControl';
import {
  COSTED_LINE,
  EDITS_PATH,
  openSheet,
  typeValue,
  waitForEdits,
} from './fixtures';

async function priceLineOffline() {
  const app = await openSheet({lines: [COSTED_LINE]});
  await app.setOnline(false);
  await pressControl(/Papel sulfite/);
  await typeValue('Preço unitário', '120');
  await pressControl('Concluir');
  await screen.findByText('R$ 1.200,00');
  return app;
}

async function openRefusedEdit(conflict) {
  apiMock.onPost(EDITS_PATH).replyOnce(409, {
    code: 'edit_conflict',
    conflicts: [{item_number: 1, lot: null, ...conflict}],
  });
  const {setOnline} = await priceLineOffline();
  await setOnline(true);
  await screen.findByText('1 alteração não foi aceita.');
  await act(async () => openRoute({name: 'UnsentChanges'}));
}

const PRICE_CONFLICT = {
  field: 'unit_price',
  current_value: '118.00',
  requested_value: '120.00',
};

test('a sheet priced offline lets its card be submitted without a typed bid', async () => {
  await priceLineOffline();
  await pressControl('Resumo', 'tab');

  await pressControl('Mover para…');
  await pressControl('Enviada');

  expect(await screen.findByText('Movida para Enviada.')).toBeOnTheScreen();
});

test("a conflicting edit keeps its typed value, beside the teammate's", async () => {
  await openRefusedEdit(PRICE_CONFLICT);

  expect(
    await screen.findByText(/^Item 1: Preço unitário R\$ 120,00/),
  ).toHaveTextContent(/agora na planilha: Preço unitário R\$ 118,00/);
});

test('a resent edit replaces only the value that the user was shown', async () => {
  await openRefusedEdit(PRICE_CONFLICT);

  await pressControl('Reenviar');

  await waitForEdits([
    {lines: [{unit_price: '120.00', previous: {unit_price: null}}]},
    {lines: [{unit_price: '120.00', previous: {unit_price: '118.00'}}]},
  ]);
});

test('a resent edit restores the line that a teammate removed', async () => {
  await openRefusedEdit({
    field: 'is_removed',
    current_value: true,
    requested_value: false,
  });

  await pressControl('Reenviar');

  await waitForEdits([
    {},
    {lines: [{unit_price: '120.00', is_removed: false}]},
  ]);
});

test('the review screen hides the toast that points to it', async () => {
  await openRefusedEdit(PRICE_CONFLICT);

  await screen.findByText(/^Item 1: Preço unitário R\$ 120,00/);

  expect(useToastStore.getState().toast).toBeNull();
});
