import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {spacing} from '../../styles';
import {formatMoney} from '../../utils/money';
import {describeMargin, getProfitColor} from './sheetText';

/** The total and the margin of `totals`, which is a line or the totals of a lot. */
export default function BidOutcome({totals}) {
  const {t} = useTranslation('priceSheet');
  if (!totals.total) {
    return null;
  }
  return (
    <View accessible style={styles.row}>
      <Text variant="bodyStrong">
        {t('totalOf', {value: formatMoney(totals.total)})}
      </Text>
      <Text variant="bodyStrong" color={getProfitColor(totals)}>
        {describeMargin(totals)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
