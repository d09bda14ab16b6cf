import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, Card, IconText, Text} from '../../components';
import {createStyles} from '../../styles';
import {formatMonth, getDaysUntil, toBrasiliaTime} from '../../utils/dates';
import {formatWholeMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {formatPartyName} from '../prices/priceText';

const EXPIRY_WARNING_DAY_COUNT = 30;

export function describeLeadKind(lead, t) {
  return t(`expiring.kinds.${lead.kind}`, {count: lead.contract_count});
}

export function describeRemainingDays(lead, t) {
  const count = getDaysUntil(lead.end_date);
  // A list stored on the phone can outlive its first entries.
  if (count < 0) {
    return t('expiring.ended');
  }
  return count === 0 ? t('expiring.endsToday') : t('expiring.endsIn', {count});
}

function describeHolders({holders, holder_count: holderCount}, t) {
  const name = holders.length > 0 && formatPartyName(holders[0]);
  if (!name) {
    return t('expiring.noHolder');
  }
  return holderCount > 1
    ? t('expiring.holders', {name, count: holderCount - 1})
    : name;
}

/** @param {{lead: import('../../api/schema').Lead}} props */
export default function LeadCard({lead, onPress}) {
  const {t} = useTranslation('market');
  const styles = useStyles();
  const tone =
    getDaysUntil(lead.end_date) <= EXPIRY_WARNING_DAY_COUNT
      ? 'warning'
      : 'primary';
  return (
    <Card isPadded={false} onPress={() => onPress(lead)} style={styles.card}>
      <View style={[styles.date, styles[tone]]}>
        <Text variant="figure" color={tone} maxFontSizeMultiplier={1.2}>
          {toBrasiliaTime(lead.end_date).date()}
        </Text>
        <Text variant="captionStrong" color={tone} maxFontSizeMultiplier={1.2}>
          {formatMonth(lead.end_date)}
        </Text>
      </View>
      <View style={styles.body}>
        <Text variant="captionStrong" color={tone}>
          {describeRemainingDays(lead, t)}
        </Text>
        <Text variant="cardTitle" numberOfLines={3}>
          {lead.title}
        </Text>
        <IconText icon="business-outline" numberOfLines={2}>
          {joinParts(
            formatPartyName({name: lead.buyer_name, cnpj: lead.buyer_cnpj}),
            lead.uf,
          )}
        </IconText>
        <IconText icon="trophy-outline" numberOfLines={2}>
          {describeHolders(lead, t)}
        </IconText>
        <View style={styles.footer}>
          <Text
            variant={lead.value ? 'bodyStrong' : 'caption'}
            color={lead.value ? 'text' : 'textSecondary'}>
            {lead.value ? formatWholeMoney(lead.value) : t('expiring.noValue')}
          </Text>
          <Badge tone="neutral" label={describeLeadKind(lead, t)} />
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  card: {flexDirection: 'row'},
  date: {width: 56, alignItems: 'center', paddingTop: spacing.md},
  primary: {backgroundColor: colors.primaryTint},
  warning: {backgroundColor: colors.warningTint},
  body: {flex: 1, gap: spacing.xs, padding: spacing.md},
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
