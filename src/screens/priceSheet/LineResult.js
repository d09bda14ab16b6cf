import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Card, Text, TextLink} from '../../components';
import {useRole} from '../../hooks/useSession';
import {spacing} from '../../styles';
import {formatMoney, formatUnitPrice} from '../../utils/money';
import {
  contradictsPortal,
  getResult,
} from '../../utils/pricing/lineCalculation';
import {joinParts} from '../../utils/text';
import {collapseWhitespace} from '../prices/priceText';
import ChoiceChips from './ChoiceChips';
import {describeLineName, describePortalResult} from './sheetText';

const RESULTS = ['won', 'lost', 'void'];

/** Sets the result of all of `lines`. Choosing the recorded one again clears it. */
export function ResultChips({lines, onChange}) {
  const {t} = useTranslation('priceSheet');
  const {canEdit} = useRole();
  const isRecorded = result => lines.every(line => line.result === result);
  return (
    <ChoiceChips
      values={RESULTS}
      value={RESULTS.find(result =>
        lines.every(line => getResult(line) === result),
      )}
      getLabel={result => t(`choices.result.${result}`)}
      disabled={!canEdit}
      onChange={result => onChange(lines, isRecorded(result) ? null : result)}
    />
  );
}

function PortalDifference({line, onAccept}) {
  const {t} = useTranslation('priceSheet');
  const {canEdit} = useRole();
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong" color="warning" style={styles.expanded}>
        {describePortalResult(line)}
      </Text>
      {canEdit && (
        <TextLink
          label={t('results.usePortal')}
          onPress={onAccept}
          style={styles.link}
        />
      )}
    </View>
  );
}

export default function LineResult({
  line,
  onChange,
  onEditAward,
  onAcceptPortal,
}) {
  const {t} = useTranslation('priceSheet');
  const {canEdit} = useRole();
  const formatResultPrice = (key, price) =>
    price && t(`results.${key}`, {value: formatUnitPrice(price)});
  const prices = joinParts(
    formatResultPrice('yourPrice', line.price),
    formatResultPrice('winningPrice', line.portal_result?.winning_unit_price),
  );
  return (
    <Card style={styles.card}>
      <View>
        <View style={styles.row}>
          <Text variant="label" color="primary" style={styles.expanded}>
            {describeLineName(line)}
          </Text>
          {line.portal_result && !line.result && (
            <Badge tone="neutral" label={t('results.fromPortal')} />
          )}
        </View>
        <Text numberOfLines={2}>{collapseWhitespace(line.description)}</Text>
        <Text variant="caption" color="textSecondary">
          {prices}
        </Text>
      </View>
      <ResultChips lines={[line]} onChange={onChange} />
      {getResult(line) === 'won' && (
        <View style={styles.row}>
          <Text
            variant="bodyStrong"
            color={line.awarded_total ? 'success' : 'warning'}
            style={styles.expanded}>
            {line.awarded_total
              ? t('results.awarded', {value: formatMoney(line.awarded_total)})
              : t('results.needsValues')}
          </Text>
          {canEdit && (
            <TextLink
              label={t('results.adjust')}
              onPress={onEditAward}
              style={styles.link}
            />
          )}
        </View>
      )}
      {contradictsPortal(line) && (
        <PortalDifference line={line} onAccept={onAcceptPortal} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm, paddingVertical: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  expanded: {flex: 1},
  link: {marginVertical: -spacing.md},
});
