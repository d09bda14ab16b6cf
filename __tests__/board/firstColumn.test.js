import {screen} from '@testing-library/react-native';
import BoardScreen from '../../src/screens/board/BoardScreen';
import {renderScreen} from '../support';
import {buildCard, stubBoard, TITLE} from './fixtures';

async function renderBoard(options) {
  stubBoard([buildCard({stage: 'preparing'})]);
  await renderScreen(BoardScreen, options);
  await screen.findByText(TITLE);
}

test('the board opens on the first column that has a card', async () => {
  await renderBoard();

  expect(screen.getByRole('tab', {name: 'Preparando 1'})).toBeSelected();
});

test('a requested column opens even if it is empty', async () => {
  await renderBoard({params: {stage: 'monitoring'}});

  expect(screen.getByRole('tab', {name: 'Monitorando 0'})).toBeSelected();
});
