import {useTranslation} from 'react-i18next';
import {Card, Figure, FigureGrid} from '../../components';
import {formatMoney} from '../../utils/money';
import {formatCount} from '../../utils/numbers';
import {isPositive} from '../../utils/pricing/formulas';
import {formatRate} from '../../utils/pricing/valueText';

function describeProfit({profit, uncosted_line_count: count}, t) {
  if (!profit) {
    return t('totals.noCosts');
  }
  const value = formatMoney(profit);
  return count > 0
    ? t('totals.partialProfit', {value, count})
    : t('totals.profit', {value});
}

export default function TotalsCard({sheet: {totals, has_final_bid: isFinal}}) {
  const {t} = useTranslation('priceSheet');
  return (
    <Card isPadded={false}>
      <FigureGrid>
        <Figure
          label={t(isFinal ? 'totals.adjusted' : 'totals.total')}
          value={formatMoney(totals.total)}
          caption={
            isFinal
              ? t('totals.initial', {value: formatMoney(totals.initial_total)})
              : t('totals.pricedCount', {
                  number: formatCount(totals.priced_line_count),
                  total: formatCount(totals.line_count),
                })
          }
        />
        <Figure
          label={t('fields.margin')}
          value={
            totals.profit_percent ? formatRate(totals.profit_percent) : '—'
          }
          caption={describeProfit(totals, t)}
        />
        {isPositive(totals.awarded_total) && (
          <Figure
            label={t('board:fields.awarded_value')}
            value={formatMoney(totals.awarded_total)}
          />
        )}
      </FigureGrid>
    </Card>
  );
}
