import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card, Figure, FigureGrid} from '../../components';
import {formatCompactMoney} from '../../utils/money';
import {formatCount, formatPercent} from '../../utils/numbers';
import {formatMonthAndYear} from '../prices/priceText';
import {formatCountOf} from './marketText';

export default function ProfileFigures({kind, profile}) {
  const {t} = useTranslation('market');
  const {usual_discount: discount} = profile;
  const figures = {
    value: {
      value: formatCompactMoney(profile.total_value),
      caption: t('profile.since', {
        month: formatMonthAndYear(profile.first_award_date),
      }),
    },
    discount: {
      value: discount === null ? '—' : formatPercent(discount),
      caption:
        discount === null
          ? t('profile.noDiscount')
          : formatCountOf('discountBasis', profile.discount_award_count),
    },
    purchases: {
      value: formatCount(profile.purchase_count),
      caption: formatCountOf('items', profile.award_count),
    },
    counterparts: {
      value: formatCount(profile.buyer_count ?? profile.supplier_count),
      caption: t('profile.latest', {
        month: formatMonthAndYear(profile.last_award_date),
      }),
    },
  };
  return (
    <Card isPadded={false}>
      <FigureGrid>
        {Object.entries(figures).map(([name, figure]) => (
          <Figure
            key={name}
            label={t(`${kind}.figures.${name}`)}
            style={styles.figure}
            {...figure}
          />
        ))}
      </FigureGrid>
    </Card>
  );
}

const styles = StyleSheet.create({figure: {flexBasis: '50%'}});
