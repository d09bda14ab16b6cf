import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Card, Icon, Text} from '../../components';
import {useItemPriceSummary} from '../../hooks/usePrices';
import {createStyles} from '../../styles';
import {formatMoney, formatUnitPrice} from '../../utils/money';
import {
  contradictsPortal,
  getResult,
} from '../../utils/pricing/lineCalculation';
import {formatRate} from '../../utils/pricing/valueText';
import {joinParts} from '../../utils/text';
import {collapseWhitespace, formatPriceRange} from '../prices/priceText';
import {
  describeLineName,
  describeMargin,
  describePortalResult,
  getProfitColor,
} from './sheetText';
import {WarningLabels} from './Warnings';

const RESULT_TONES = {won: 'success', lost: 'error', void: 'neutral'};

function References({line, noticeId}) {
  const {t} = useTranslation('priceSheet');
  const number = line.is_typed ? null : line.item_number;
  const prediction = useItemPriceSummary(noticeId, number)?.prediction;
  const formatReferencePrice = (name, price) =>
    price && `${t(`references.${name}`)} ${formatUnitPrice(price)}`;
  const text = joinParts(
    formatReferencePrice('minimum', line.minimum_price),
    formatReferencePrice('estimate', line.estimated_unit_price),
  );
  return (
    <View>
      {Boolean(text) && (
        <Text variant="caption" color="textSecondary">
          {text}
        </Text>
      )}
      {Boolean(prediction) && (
        <Text variant="caption" color="primary">
          {t('references.likely', {range: formatPriceRange(prediction)})}
        </Text>
      )}
    </View>
  );
}

function Amounts({line}) {
  const {t} = useTranslation('priceSheet');
  const styles = useStyles();
  const discount =
    line.final_discount_percent ??
    (line.price === line.initial_price && line.discount_percent);
  return (
    <View style={[styles.row, styles.amounts]}>
      <Text variant="bodyStrong">
        {joinParts(
          formatUnitPrice(line.price),
          discount && `−${formatRate(discount)}`,
        )}
      </Text>
      {Boolean(line.total) && (
        <Text variant="caption" color="textSecondary">
          {t('totalOf', {value: formatMoney(line.total)})}
        </Text>
      )}
    </View>
  );
}

/** The result, or before one the margin. */
function LineState({line}) {
  const {t} = useTranslation('priceSheet');
  const result = getResult(line);
  // An item without a price was not bid on, so another supplier's win is no loss.
  if (result && (line.price || line.result || result !== 'lost')) {
    return (
      <Badge
        tone={RESULT_TONES[result]}
        label={t(`choices.result.${result}`)}
      />
    );
  }
  return line.price ? (
    <Text variant="captionStrong" color={getProfitColor(line)}>
      {describeMargin(line)}
    </Text>
  ) : (
    <Badge tone="neutral" label={t('unpriced')} />
  );
}

/** A line of the sheet. `isSelected` is undefined unless the list is selecting. */
function LineCard({line, noticeId, isSelected, onPress, onLongPress}) {
  const {t} = useTranslation('priceSheet');
  const styles = useStyles();
  const isSelecting = isSelected !== undefined;
  return (
    <Card
      role={isSelecting ? 'checkbox' : 'button'}
      aria-checked={isSelected}
      onPress={() => onPress(line)}
      onLongPress={onLongPress && (() => onLongPress(line))}
      style={[styles.card, isSelected && styles.selected]}>
      <View style={styles.titleRow}>
        {isSelecting && (
          <Icon
            name={isSelected ? 'checkbox' : 'square-outline'}
            color={isSelected ? 'primary' : 'textSecondary'}
          />
        )}
        <Text
          variant="label"
          color="primary"
          numberOfLines={2}
          style={styles.title}>
          {describeLineName(line)}
        </Text>
        {line.isPending && (
          <View accessible aria-label={t('board:card.pending')}>
            <Icon name="sync-outline" size={15} />
          </View>
        )}
        <LineState line={line} />
      </View>
      <Text numberOfLines={2}>{collapseWhitespace(line.description)}</Text>
      <References line={line} noticeId={noticeId} />
      {Boolean(line.price) && <Amounts line={line} />}
      {contradictsPortal(line) && (
        <Text variant="captionStrong" color="warning">
          {describePortalResult(line)}
        </Text>
      )}
      <WarningLabels warnings={line.warnings} />
    </Card>
  );
}

export default memo(LineCard);

const useStyles = createStyles(({colors, spacing}) => ({
  card: {gap: spacing.xs, paddingVertical: spacing.md},
  selected: {borderColor: colors.primary},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  amounts: {
    marginTop: spacing.xs,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
}));
