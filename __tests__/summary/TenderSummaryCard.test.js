import {fireEvent, screen} from '@testing-library/react-native';
import TenderSummaryCard from '../../src/screens/summary/TenderSummaryCard';
import {apiMock, buildPage, renderScreen} from '../support';

const DELIVERY_FACT = {
  field: 'delivery_days',
  value: 5,
  is_business_days: true,
  passage: 'O prazo de entrega é de cinco dias úteis.',
  pages: [
    {
      attachment_id: '1',
      attachment_title: 'Edital',
      entry_name: null,
      page: 31,
    },
  ],
};

function renderCard(values, options) {
  const summary = {
    status: 'ready',
    facts: [DELIVERY_FACT],
    required_doc_types: [],
    ...values,
  };
  apiMock.onGet('/notices/1/summary').reply(200, summary);
  apiMock.onGet('/opportunities').reply(200, buildPage([]));
  return renderScreen(<TenderSummaryCard noticeId="1" />, options);
}

test('shows the passage of a fact', async () => {
  await renderCard();

  fireEvent.press(await screen.findByText('5 dias úteis'));

  expect(await screen.findByText(DELIVERY_FACT.passage)).toBeOnTheScreen();
});

test('marks the facts that were not found', async () => {
  await renderCard();

  expect(await screen.findAllByText('Não encontrado')).toHaveLength(9);
});

test('says how many pages had no readable text', async () => {
  await renderCard({page_count: 89, unreadable_page_count: 19});

  expect(await screen.findByText(/19 de 89 páginas/)).toBeOnTheScreen();
});

test('says when the tender is a scan', async () => {
  await renderCard({status: 'scanned'});

  expect(await screen.findByText(/digitalizado como imagem/)).toBeOnTheScreen();
});

test('does not let a viewer request the summary', async () => {
  await renderCard({status: 'not_requested'}, {role: 'viewer'});

  await screen.findByText(/alguém da equipe/);
  expect(screen.queryByRole('button')).toBeNull();
});

test('says when some of the files could not be read', async () => {
  await renderCard({is_partial: true});

  expect(await screen.findByText(/Parte dos arquivos/)).toBeOnTheScreen();
});

test('a failed reading can be requested again', async () => {
  apiMock.onPost('/notices/1/summary').reply(200, {status: 'pending'});
  await renderCard({status: 'failed'});

  fireEvent.press(
    await screen.findByRole('button', {name: 'Tentar novamente'}),
  );

  expect(await screen.findByText(/Lendo o edital/)).toBeOnTheScreen();
});
