import {useTranslation} from 'react-i18next';
import {Banner} from '../../components';
import {usePriceCoverage} from '../../hooks/usePrices';
import {formatCount, formatPercent} from '../../utils/numbers';
import {formatMonthAndYear} from './priceText';

const MIN_SHOWN_SHARE = 0.01;

function describeCoverage(coverage, t) {
  const {award_count: count, covered_share: share} = coverage;
  if (count === 0) {
    return t('coverage.empty');
  }
  const size = t('coverage.size', {
    count,
    total: formatCount(count),
    states: t('coverage.states', {count: coverage.uf_count}),
    from: formatMonthAndYear(coverage.first_awarded_on),
    to: formatMonthAndYear(coverage.last_awarded_on),
  });
  if (share === null) {
    return size;
  }
  const key =
    share < MIN_SHOWN_SHARE ? 'coverage.smallShare' : 'coverage.share';
  return `${size} ${t(key, {percent: formatPercent(share)})}`;
}

/** Says how much of the market the history holds. */
export default function CoverageNote() {
  const {t} = useTranslation('prices');
  const {data: coverage} = usePriceCoverage();
  return coverage ? (
    <Banner
      tone="neutral"
      icon="pie-chart-outline"
      title={t('coverage.title')}
      message={describeCoverage(coverage, t)}
    />
  ) : null;
}
