import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconText, SectionTitle, Text} from '../../components';
import {spacing} from '../../styles';
import {formatMoney} from '../../utils/money';

/** Warns that a lot is won whole, once only some of its items have a price. */
export function IncompleteLotWarning({totals}) {
  const {t} = useTranslation('priceSheet');
  const count = totals.line_count - totals.priced_line_count;
  return (
    count > 0 &&
    totals.priced_line_count > 0 && (
      <IconText icon="warning-outline" color="warning" variant="captionStrong">
        {t('incompleteLot', {count})}
      </IconText>
    )
  );
}

export default function LotHeading({lot: {name, totals}}) {
  const {t} = useTranslation('priceSheet');
  return (
    <View style={styles.heading}>
      <SectionTitle
        title={t('lot', {name})}
        trailing={
          totals.priced_line_count > 0 && (
            <Text variant="bodyStrong">{formatMoney(totals.total)}</Text>
          )
        }
      />
      <IncompleteLotWarning totals={totals} />
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {gap: spacing.xs, paddingTop: spacing.sm},
});
