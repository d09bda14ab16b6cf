import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge, Card, Icon, Text} from '../../components';
import {createStyles} from '../../styles';
import {formatBillingPeriod, formatDuration} from './planTerms';

export default function PlanCard({
  plan,
  isSelected,
  isCurrent,
  disabled,
  onPress,
}) {
  const {t} = useTranslation('subscription');
  const styles = useStyles();
  return (
    <Card
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      isPadded={false}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}>
      <View style={[styles.indexColumn, isSelected && styles.selectedColumn]}>
        <Icon
          name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
          size={24}
          color={isSelected ? 'onPrimary' : 'primary'}
        />
      </View>
      <View style={styles.content}>
        <View style={styles.titleRow}>
          <Text variant="cardTitle">{t(`plans.${plan.id}.name`)}</Text>
          {isCurrent && <Badge tone="success" label={t('yourPlan')} />}
          {!isCurrent && plan.trialPeriod && (
            <Badge
              tone="warning"
              label={t('freeTrial', {
                trial: formatDuration(t, plan.trialPeriod),
              })}
            />
          )}
        </View>
        <Text variant="caption" color="textSecondary">
          {t(`plans.${plan.id}.description`)}
        </Text>
        <View style={styles.priceRow}>
          <Text variant="figure">{plan.price}</Text>
          <Text variant="caption" color="textSecondary">
            {formatBillingPeriod(t, plan.period)}
          </Text>
        </View>
      </View>
    </Card>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  card: {flexDirection: 'row'},
  selectedCard: {borderColor: colors.primary},
  indexColumn: {
    width: 48,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primaryTint,
  },
  selectedColumn: {backgroundColor: colors.primary},
  content: {flex: 1, gap: 2, padding: spacing.md},
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  priceRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
}));
