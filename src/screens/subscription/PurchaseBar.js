import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';

import {ActionBar, Button, Text} from '../../components';
import {formatPlanTerms} from './planTerms';

function getActionKey(plan, isPlanChange) {
  if (isPlanChange) {
    return 'actions.change';
  }
  return plan.trialPeriod ? 'actions.startTrial' : 'actions.subscribe';
}

export default function PurchaseBar({plan, isPlanChange, ...buttonProps}) {
  const {t} = useTranslation('subscription');
  const label = t(getActionKey(plan, isPlanChange), {
    plan: t(`plans.${plan.id}.name`),
  });
  return (
    <ActionBar style={styles.bar}>
      <Button label={label} {...buttonProps} />
      <Text variant="caption" color="textSecondary" align="center">
        {formatPlanTerms(t, plan)}
      </Text>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  bar: {flexDirection: 'column', alignItems: 'stretch'},
});
