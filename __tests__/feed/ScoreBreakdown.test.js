import {screen} from '@testing-library/react-native';
import ScoreBreakdown from '../../src/screens/feed/ScoreBreakdown';
import {apiMock, renderScreen} from '../support';

beforeEach(() => {
  apiMock.onGet('/notices/1%2F2027/match').reply(200, {
    score: 81,
    rule_name: 'Limpeza',
    parts: [
      {
        term: 'keywords',
        points: 18.8,
        max_points: 37.5,
        reason: 'O texto cita “rodo” (1 de 2)',
      },
      {
        term: 'catalog',
        points: 0,
        max_points: 0,
        reason: 'Catálogo não comparado',
      },
    ],
  });
});

test('a part shows its points and its reason', async () => {
  await renderScreen(<ScoreBreakdown noticeId="1/2027" />);

  expect(await screen.findByText('18,8 de 37,5')).toBeOnTheScreen();
  expect(screen.getByText('O texto cita “rodo” (1 de 2)')).toBeOnTheScreen();
});

test.each([
  ['premium', 'Abrir meu catálogo'],
  ['free', 'Ver planos'],
])('an unused catalog term on the %s tier offers "%s"', async (tier, label) => {
  await renderScreen(<ScoreBreakdown noticeId="1/2027" />, {tier});

  expect(await screen.findByText(label)).toBeOnTheScreen();
});
