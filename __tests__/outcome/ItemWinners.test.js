import {screen} from '@testing-library/react-native';
import ItemCard from '../../src/screens/notice/ItemCard';
import {renderScreen} from '../support';

const WINNER = {
  supplier_cnpj: '11444777000161',
  supplier_name: 'Limpa Bem Ltda',
  quantity: '100',
  unit_price: '9.00',
  discount_rate: 0.25,
  brand: null,
};

function renderItem(fields) {
  const item = {
    number: 1,
    description: 'Papel toalha',
    quantity: '100',
    unit_value: '12.00',
    ...fields,
  };
  return renderScreen(() => <ItemCard item={item} />, {tier: 'free'});
}

test('an item shows its winner, price and discount', async () => {
  await renderItem({winners: [WINNER]});

  expect(await screen.findByRole('button')).toHaveTextContent(
    /Vencedor.*9,00.*Limpa Bem Ltda.*25% abaixo do estimado/,
  );
});

test("a branch's share of an item is the company's own win", async () => {
  const share = {...WINNER, supplier_cnpj: '11222333000262', quantity: '25'};
  await renderItem({winners: [share]});

  expect(await screen.findByRole('button')).toHaveTextContent(
    /Sua empresa venceu.*Quantidade: 25/,
  );
});

test('a natural person has no name and no page', async () => {
  const person = {...WINNER, supplier_cnpj: null, supplier_name: null};
  await renderItem({winners: [person]});

  expect(await screen.findByText('Pessoa física')).toBeOnTheScreen();
  expect(screen.queryByRole('button')).toBeNull();
});

test('an item without bids says so', async () => {
  await renderItem({winners: [], outcome: 'deserted'});

  expect(await screen.findByText(/Deserto/)).toBeOnTheScreen();
});
