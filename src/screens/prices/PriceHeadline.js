import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text} from '../../components';
import {spacing} from '../../styles';
import {formatRoundedPrice} from './priceText';

export default function PriceHeadline({label, price, unit, children}) {
  const {t} = useTranslation('prices');
  return (
    <View accessible aria-live="polite">
      <Text variant="caption" color="textSecondary">
        {label}
      </Text>
      <View style={styles.price}>
        <Text variant="figureLarge" color="primary" maxFontSizeMultiplier={1.4}>
          {formatRoundedPrice(price)}
        </Text>
        {Boolean(unit) && (
          <Text color="textSecondary" numberOfLines={1} style={styles.unit}>
            {t('perUnit', {unit: unit.toLowerCase()})}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  price: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  unit: {flexShrink: 1},
});
