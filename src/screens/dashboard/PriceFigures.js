import {useTranslation} from 'react-i18next';
import {ListCard, ListRow, Text} from '../../components';
import {formatCompactMoney} from '../../utils/money';
import {formatShortDecimal} from '../../utils/numbers';

function PercentFigure({percent}) {
  return (
    <Text variant="figure" color={percent < 0 ? 'error' : 'text'}>
      {`${percent < 0 ? '−' : ''}${formatShortDecimal(Math.abs(percent))}%`}
    </Text>
  );
}

function MarginRow({margin, onPress}) {
  const {t} = useTranslation('dashboard');
  const profit = Number(margin.profit);
  return (
    <ListRow
      title={t('margin.title')}
      subtitle={t(profit < 0 ? 'margin.loss' : 'margin.profit', {
        value: formatCompactMoney(Math.abs(profit)),
        coverage: margin.coverage_percent,
      })}
      trailing={<PercentFigure percent={Number(margin.percent)} />}
      onPress={onPress}
    />
  );
}

function PriceGapRow({gap, onPress}) {
  const {t} = useTranslation('dashboard');
  const percent = Number(gap.percent);
  return (
    <ListRow
      title={t(percent < 0 ? 'priceGap.above' : 'priceGap.below')}
      subtitle={t('priceGap.coverage', {
        count: gap.item_count,
        tenders: t('priceGap.tenders', {count: gap.card_count}),
      })}
      trailing={<PercentFigure percent={Math.abs(percent)} />}
      onPress={onPress}
    />
  );
}

/** The margin and the gap to the winning price, each only if it is known. */
export default function PriceFigures({dashboard, onOpenFigure}) {
  const {margin, price_gap: gap} = dashboard;
  if (!margin && !gap) {
    return null;
  }
  return (
    <ListCard>
      {margin && (
        <MarginRow margin={margin} onPress={() => onOpenFigure('margin')} />
      )}
      {gap && (
        <PriceGapRow gap={gap} onPress={() => onOpenFigure('price_gap')} />
      )}
    </ListCard>
  );
}
