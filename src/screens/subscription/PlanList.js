import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';

import {Banner, SectionTitle, Shimmer} from '../../components';
import {useServices} from '../../services/ServicesContext';
import {radius, spacing} from '../../styles';
import PlanCard from './PlanCard';
import {STORES} from './stores';

const PLAN_CARD_HEIGHT = 100;

export default function PlanList({
  query,
  selectedPlanId,
  currentPlanId,
  disabled,
  onSelect,
}) {
  const {t} = useTranslation('subscription');
  const {billing} = useServices();
  const isUnreachable = query.isPaused || (query.isError && !query.isFetching);

  return (
    <>
      <SectionTitle title={t(currentPlanId ? 'changePlan' : 'choosePlan')} />
      {isUnreachable && (
        <Banner
          tone="warning"
          message={t('storeUnreachable', {store: STORES[billing.store].name})}
          actionLabel={t('common:actions.retry')}
          onAction={() => query.refetch()}
        />
      )}
      {query.isLoading && (
        <View accessible aria-label={t('loadingPlans')} style={styles.list}>
          <Shimmer height={PLAN_CARD_HEIGHT} borderRadius={radius.card} />
          <Shimmer height={PLAN_CARD_HEIGHT} borderRadius={radius.card} />
        </View>
      )}
      {query.data && (
        <View role="radiogroup" style={styles.list}>
          {query.data.map(plan => (
            <PlanCard
              key={plan.id}
              plan={plan}
              isSelected={plan.id === selectedPlanId}
              isCurrent={plan.id === currentPlanId}
              disabled={disabled}
              onPress={() => onSelect(plan.id)}
            />
          ))}
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.md},
});
