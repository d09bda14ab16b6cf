import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Badge, Card, Icon, IconText, Text} from '../../components';
import {spacing} from '../../styles';
import {formatCnae} from '../../utils/cnae';
import {formatWholeMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import {convertToKeywordField} from './keywordValues';
import {listSearchFilters} from './ruleFilters';
import {formatMunicipality, getRuleDistance} from './ruleValues';

const STATUS_TONES = {
  active: 'success',
  paused: 'warning',
  inactive: 'neutral',
};

function getStatus(rule) {
  if (!rule.active) {
    return 'inactive';
  }
  return rule.is_paused ? 'paused' : 'active';
}

function describeRegion(rule, t) {
  const distance = getRuleDistance(rule);
  const region = [
    ...rule.ufs,
    ...rule.municipality_details.map(formatMunicipality),
    distance &&
      t('card.radius', {
        radiusKm: distance.radiusKm,
        origin: formatMunicipality(distance.origin),
      }),
  ]
    .filter(Boolean)
    .join(', ');
  if (!region) {
    return t('region.country');
  }
  return t(rule.is_region_required ? 'card.onlyIn' : 'card.preferably', {
    region,
  });
}

function describeFilters(rule, t) {
  const labels = [
    rule.min_value &&
      t('card.minValue', {value: formatWholeMoney(rule.min_value)}),
    rule.max_value &&
      t('card.maxValue', {value: formatWholeMoney(rule.max_value)}),
    rule.is_small_business_only && t('filters.smallBusiness'),
    ...listSearchFilters(rule, t).map(filter => filter.label),
  ];
  return joinParts(...labels);
}

export default function RuleCard({rule, onPress}) {
  const {t} = useTranslation('rules');
  const status = getStatus(rule);
  const codes = rule.cnae_codes.map(formatCnae).join(', ');
  const exclusions = rule.excluded_keywords.join(', ');
  const lines = [
    rule.search
      ? {icon: 'search', text: rule.search.q}
      : {
          icon: 'pricetags-outline',
          text: convertToKeywordField(rule.keywords).keywords.join(', '),
        },
    {
      icon: 'business-outline',
      text: joinParts(rule.agency_name, rule.search?.unit_name[0]),
    },
    {icon: 'briefcase-outline', text: codes && t('card.cnaes', {codes})},
    {icon: 'location-outline', text: describeRegion(rule, t)},
    {
      icon: 'remove-circle-outline',
      text: exclusions && t('card.except', {exclusions}),
    },
    {icon: 'funnel-outline', text: describeFilters(rule, t)},
  ].filter(line => line.text);

  return (
    <Card onPress={onPress} style={styles.card}>
      <View style={styles.titleRow}>
        <Text variant="cardTitle" numberOfLines={2} style={styles.title}>
          {rule.name}
        </Text>
        <Badge label={t(`card.${status}`)} tone={STATUS_TONES[status]} />
        {onPress && <Icon name="chevron-forward" size={18} />}
      </View>
      {lines.map(({icon, text}) => (
        <IconText
          key={icon}
          icon={icon}
          numberOfLines={onPress ? 2 : undefined}
          style={styles.line}>
          {text}
        </IconText>
      ))}
      {rule.is_incomplete && onPress && (
        <IconText icon="sparkles" iconColor="warning" style={styles.line}>
          {t('completion.card')}
        </IconText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.sm},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
  line: {alignItems: 'flex-start'},
});
