import {screen} from '@testing-library/react-native';
import BoardButton from '../../src/screens/board/BoardButton';
import {apiMock, renderScreen} from '../support';
import {pressControl} from '../support/pressControl';
import {buildCard, stubBoard} from './fixtures';

function findAddButton() {
  return screen.findByRole('button', {
    name: 'Adicionar ao quadro',
    disabled: false,
  });
}

test('a notice on the board opens its card', async () => {
  stubBoard([buildCard({stage: 'analysis'})]);
  const {navigate} = await renderScreen(<BoardButton noticeId="notice-1" />);

  await pressControl('No quadro: Análise');

  expect(navigate).toHaveBeenCalledWith('OpportunityDetail', {
    opportunityId: 'card-1',
  });
});

test('adding a notice can be undone', async () => {
  const cards = [];
  stubBoard(cards);
  apiMock.onPost('/opportunities').reply(() => {
    cards.push(buildCard());
    return [201, cards[0]];
  });
  apiMock.onDelete('/opportunities/card-1').reply(() => {
    cards.pop();
    return [204];
  });
  await renderScreen(<BoardButton noticeId="notice-1" />);
  await findAddButton();
  await pressControl('Adicionar ao quadro');
  await screen.findByText('No quadro: Monitorando');

  await pressControl('Desfazer');

  expect(await findAddButton()).toBeOnTheScreen();
});

test('adding a notice that a teammate had added offers no undo', async () => {
  stubBoard([]);
  apiMock
    .onPost('/opportunities')
    .reply(200, buildCard({bid_value: '91000.00'}));
  await renderScreen(<BoardButton noticeId="notice-1" />);
  await findAddButton();

  await pressControl('Adicionar ao quadro');

  expect(
    await screen.findByText('Esta licitação já estava no quadro.'),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', {name: 'Desfazer'})).toBeNull();
});
