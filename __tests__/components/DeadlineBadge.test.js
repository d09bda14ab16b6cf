import {render, screen} from '@testing-library/react-native';

import DeadlineBadge from '../../src/components/DeadlineBadge';

beforeEach(() =>
  jest.useFakeTimers({now: new Date('2027-01-14T10:00:00-03:00')}),
);
afterEach(() => jest.useRealTimers());

test.each([
  [null, 'Sem prazo'],
  ['2027-01-14T09:59:00-03:00', 'Prazo encerrado'],
  ['2027-01-14T23:00:00-03:00', 'Hoje, 23:00'],
  ['2027-01-15T08:00:00-03:00', 'Encerra amanhã'],
  ['2027-01-17T08:00:00-03:00', 'Encerra em 3 dias'],
  ['2027-01-18T09:00:00-03:00', '18 jan, 09:00'],
])('the deadline %s reads %j', (deadline, expected) => {
  render(<DeadlineBadge deadline={deadline} />);

  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test.each([
  ['challenged', 'Encerra amanhã'],
  ['suspended', 'Suspensa'],
  ['revoked', 'Revogada'],
])('a %s notice reads %j', (status, expected) => {
  render(
    <DeadlineBadge deadline="2027-01-15T08:00:00-03:00" status={status} />,
  );

  expect(screen.getByText(expected)).toBeOnTheScreen();
});
