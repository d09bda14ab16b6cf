import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../../components';
import {useItemPriceSummary} from '../../hooks/usePrices';
import {createStyles} from '../../styles';
import {formatPriceRange, formatRoundedPrice} from './priceText';

/** The footer of an item's card. Renders nothing until the price is known. */
export default function LikelyPriceRow({noticeId, itemNumber}) {
  const {t} = useTranslation('prices');
  const styles = useStyles();
  const navigation = useNavigation();
  const summary = useItemPriceSummary(noticeId, itemNumber);
  if (!summary || summary.no_prediction_reason === 'not_unit_priced') {
    return null;
  }
  const {prediction} = summary;
  return (
    <Touchable
      onPress={() => navigation.navigate('ItemPrice', {noticeId, itemNumber})}
      style={[styles.row, prediction ? styles.predicted : styles.unpredicted]}>
      {prediction ? (
        <>
          <View style={styles.texts}>
            <Text variant="label" color="primary">
              {t('row.title')}
            </Text>
            <Text variant="caption" color="primary">
              {formatPriceRange(prediction)}
            </Text>
          </View>
          <Text variant="heading" color="primary">
            {formatRoundedPrice(prediction.price)}
          </Text>
        </>
      ) : (
        <Text variant="caption" color="textSecondary" style={styles.texts}>
          {t(`noPrediction.${summary.no_prediction_reason}.short`)}
        </Text>
      )}
      <Icon
        name="chevron-forward"
        size={16}
        color={prediction ? 'primary' : 'textSecondary'}
      />
    </Touchable>
  );
}

const useStyles = createStyles(({colors, radius, spacing, touchTarget}) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: touchTarget,
    marginHorizontal: -spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  predicted: {
    marginBottom: -spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  unpredicted: {marginVertical: -spacing.sm},
  texts: {flex: 1},
}));
