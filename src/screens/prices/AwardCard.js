import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Badge,
  Card,
  IconText,
  Text,
  TextLink,
  Touchable,
} from '../../components';
import {openWebPage} from '../../navigation/openWebPage';
import {createStyles} from '../../styles';
import {formatDate} from '../../utils/dates';
import {formatUnitPrice} from '../../utils/money';
import {formatQuantity} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {
  collapseWhitespace,
  describeEstimateGap,
  formatAdjustedPrice,
  formatPartyName,
  getBuyer,
  getSupplier,
} from './priceText';

/**
 * A past winning price. `action` goes beside the link to the source. On the page of a
 * `supplier` or a `buyer`, that `omittedParty` is not repeated.
 *
 * @param {{award: import('../../api/schema').AwardedPrice | import('../../api/schema').Comparable}} props
 */
export default function AwardCard({award, omittedParty, action, onPress}) {
  const {t} = useTranslation('prices');
  const styles = useStyles();
  const isExcluded = award.is_excluded;
  const adjustedPrice = formatAdjustedPrice(award);
  const amounts = joinParts(
    award.quantity &&
      t('award.quantityShort', {quantity: formatQuantity(award.quantity)}),
    award.brand && t('award.brandShort', {brand: award.brand}),
  );
  return (
    <Card isPadded={false}>
      <Touchable
        accessibilityHint={t('award.hint')}
        onPress={() => onPress(award)}
        style={styles.body}>
        <View style={styles.priceRow}>
          <Text
            variant="heading"
            color={isExcluded ? 'textSecondary' : 'text'}
            style={isExcluded && styles.excludedPrice}>
            {formatUnitPrice(award.price)}
          </Text>
          <Text
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            style={styles.unit}>
            {award.unit && t('perUnit', {unit: award.unit.toLowerCase()})}
          </Text>
          <Text variant="caption" color="textSecondary">
            {formatDate(award.awarded_on)}
          </Text>
        </View>
        {isExcluded && <Badge tone="neutral" label={t('award.excluded')} />}
        {adjustedPrice && !isExcluded && (
          <IconText
            icon="swap-horizontal"
            color="primary"
            variant="captionStrong">
            {t('award.adjusted', {price: adjustedPrice})}
          </IconText>
        )}
        <Text color={isExcluded ? 'textSecondary' : 'text'} numberOfLines={3}>
          {collapseWhitespace(award.description)}
        </Text>
        {amounts !== '' && (
          <IconText icon="cube-outline" numberOfLines={1}>
            {amounts}
          </IconText>
        )}
        {omittedParty !== 'supplier' && (
          <IconText icon="trophy-outline" numberOfLines={1}>
            {formatPartyName(getSupplier(award)) ?? t('award.unknownSupplier')}
          </IconText>
        )}
        {omittedParty !== 'buyer' && (
          <IconText icon="business-outline" numberOfLines={1}>
            {joinParts(
              award.uf,
              formatPartyName(getBuyer(award)) ?? t('award.unknownBuyer'),
            )}
          </IconText>
        )}
      </Touchable>
      {Boolean(award.source_url || action) && (
        <View style={styles.footer}>
          {Boolean(award.source_url) && (
            <TextLink
              role="link"
              icon="open-outline"
              label={t('award.source')}
              onPress={() => openWebPage(award.source_url)}
            />
          )}
          {action || (
            <Text variant="caption" color="textSecondary">
              {describeEstimateGap(award.price, award.estimate)}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  body: {
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  priceRow: {flexDirection: 'row', alignItems: 'baseline', gap: 6},
  excludedPrice: {textDecorationLine: 'line-through'},
  unit: {flex: 1},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
