import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, Text, Touchable} from '../../components';
import {useEntitlement} from '../../hooks/useEntitlement';
import {useItemPriceSummary} from '../../hooks/usePrices';
import {createStyles} from '../../styles';
import {formatUnitPrice} from '../../utils/money';
import {isPositive} from '../../utils/pricing/formulas';
import {formatRate} from '../../utils/pricing/valueText';
import {formatPriceRange} from '../prices/priceText';

/** A no-break space keeps each currency symbol on the line of its amount. */
function formatUnbrokenRange(prediction) {
  return formatPriceRange(prediction).replace(/(R\$) /g, '$1\u00a0');
}

function Tile({label, text, emptyText, onPress}) {
  const {t} = useTranslation('priceSheet');
  const styles = useStyles();
  const isPressable = Boolean(text && onPress);
  const Container = isPressable ? Touchable : View;
  return (
    <Container
      accessibilityHint={isPressable ? t('references.use') : undefined}
      onPress={isPressable ? onPress : undefined}
      style={styles.tile}>
      <View style={styles.expanded}>
        <Text variant="caption" color="textSecondary">
          {label}
        </Text>
        <Text
          variant={text ? 'bodyStrong' : 'body'}
          color={text ? 'text' : 'textSecondary'}>
          {text || emptyText}
        </Text>
      </View>
      {isPressable && <Icon name="arrow-down" size={16} color="primary" />}
    </Container>
  );
}

function LikelyRange({noticeId, itemNumber}) {
  const {t} = useTranslation('priceSheet');
  const styles = useStyles();
  const navigation = useNavigation();
  const {entitlement, isPremium} = useEntitlement();
  const prediction = useItemPriceSummary(noticeId, itemNumber)?.prediction;
  const isLocked = Boolean(entitlement) && !isPremium;
  if (!prediction && !isLocked) {
    return null;
  }
  return (
    <Touchable
      onPress={() =>
        isLocked
          ? navigation.navigate('Subscription', {feature: 'prices'})
          : navigation.navigate('ItemPrice', {noticeId, itemNumber})
      }
      style={styles.likely}>
      <Icon
        name={isLocked ? 'diamond-outline' : 'analytics-outline'}
        size={16}
        color="primary"
      />
      <Text variant="label" color="primary" style={styles.expanded}>
        {isLocked
          ? t('references.locked')
          : t('references.likely', {range: formatUnbrokenRange(prediction)})}
      </Text>
      <Icon name="chevron-forward" size={16} color="primary" />
    </Touchable>
  );
}

/** The prices to compare a bid with. A tap gives `onUse` the value for the bid's field. */
export default function PriceReferences({noticeId, line, isDiscount, onUse}) {
  const {t} = useTranslation('priceSheet');
  const styles = useStyles();
  const estimate = line.estimated_unit_price;
  const floor = isDiscount ? line.maximum_discount_percent : line.minimum_price;
  const formatFloor = isDiscount ? formatRate : formatUnitPrice;
  return (
    <View style={styles.references}>
      <View style={styles.row}>
        <Tile
          label={t(
            isDiscount ? 'references.maximumDiscount' : 'references.minimum',
          )}
          text={floor && formatFloor(floor)}
          emptyText={line.unit_cost ? '—' : t('references.needsCost')}
          onPress={onUse && isPositive(floor) && (() => onUse(floor))}
        />
        <Tile
          label={t('references.estimate')}
          text={estimate && formatUnitPrice(estimate)}
          emptyText={t('common:notInformed')}
          onPress={onUse && !isDiscount && (() => onUse(estimate))}
        />
      </View>
      {!line.is_typed && (
        <LikelyRange noticeId={noticeId} itemNumber={line.item_number} />
      )}
    </View>
  );
}

const useStyles = createStyles(({colors, radius, spacing, touchTarget}) => ({
  references: {
    overflow: 'hidden',
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.border,
    gap: 1,
  },
  row: {flexDirection: 'row', gap: 1},
  tile: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.surfaceMuted,
  },
  likely: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: touchTarget,
    paddingHorizontal: spacing.md,
    backgroundColor: colors.primaryTint,
  },
  expanded: {flex: 1},
}));
