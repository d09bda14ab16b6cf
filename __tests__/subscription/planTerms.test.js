import i18n from '../../src/locales';
import {
  formatBillingPeriod,
  formatDuration,
} from '../../src/screens/subscription/planTerms';

const t = i18n.getFixedT('pt-BR', 'subscription');

test.each([
  ['P1W', '1 semana'],
  ['P1W3D', '10 dias'],
  ['P2M', '2 meses'],
])('a trial of %s is "%s"', (duration, expected) => {
  expect(formatDuration(t, duration)).toBe(expected);
});

test.each([
  ['P1Y', 'por ano'],
  ['P3M', 'a cada 3 meses'],
])('a period of %s is "%s"', (duration, expected) => {
  expect(formatBillingPeriod(t, duration)).toBe(expected);
});
