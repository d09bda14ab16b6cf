import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Card, Text} from '../../components';
import {createStyles} from '../../styles';
import {formatMoney, formatUnitPrice} from '../../utils/money';
import {formatQuantityAndUnit} from '../../utils/numbers';
import ItemWinners from '../outcome/ItemWinners';
import ExpandableText from './ExpandableText';

function formatAmounts(item) {
  const unitPrice = item.unit_value && formatUnitPrice(item.unit_value);
  return [formatQuantityAndUnit(item), unitPrice].filter(Boolean).join(' × ');
}

/** @param {{item: import('../../api/schema').NoticeItemResponse}} props */
export default function ItemCard({item, isMatched, children}) {
  const {t} = useTranslation('notice');
  const styles = useStyles();
  const benefit = item.small_business_benefit;
  return (
    <Card style={styles.card}>
      <View style={styles.row}>
        <Text variant="label" color="primary" style={styles.expanded}>
          {t('items.number', {number: item.number})}
        </Text>
        {isMatched && (
          <Badge tone="success" icon="sparkles" label={t('items.matched')} />
        )}
        {item.is_cancelled ? (
          <Badge tone="error" label={t('items.cancelled')} />
        ) : (
          benefit && <Badge label={t(`items.benefits.${benefit}`)} />
        )}
      </View>
      <ExpandableText text={item.description} collapsedLineCount={3} />
      <View style={[styles.row, styles.amounts]}>
        <Text variant="caption" color="textSecondary" style={styles.expanded}>
          {formatAmounts(item)}
        </Text>
        {item.total_value ? (
          <Text
            variant="bodyStrong"
            color={item.is_cancelled ? 'textSecondary' : 'text'}
            style={item.is_cancelled && styles.cancelled}>
            {formatMoney(item.total_value)}
          </Text>
        ) : (
          <Text variant="caption" color="textSecondary">
            {t('valueNotInformed')}
          </Text>
        )}
      </View>
      <ItemWinners item={item} />
      {children}
    </Card>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  card: {gap: spacing.sm, paddingVertical: spacing.md},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  cancelled: {textDecorationLine: 'line-through'},
  expanded: {flexGrow: 1},
  amounts: {
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
