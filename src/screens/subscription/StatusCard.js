import {useTranslation} from 'react-i18next';
import {View} from 'react-native';

import {Badge, Button, Card, IconText, IconTile, Text} from '../../components';
import {openWebPage} from '../../navigation/openWebPage';
import {createStyles} from '../../styles';
import {formatDate} from '../../utils/dates';
import Coverage from './Coverage';
import {STORES} from './stores';

const STATUS_TONES = {
  free: 'neutral',
  granted: 'success',
  grantedTrial: 'primary',
  trial: 'primary',
  active: 'success',
  cancelled: 'warning',
  grace_period: 'warning',
  on_hold: 'error',
  paused: 'neutral',
  pending: 'warning',
};

function getStatus(entitlement, subscription) {
  if (!subscription) {
    return {free: 'free', trial: 'grantedTrial', premium: 'granted'}[
      entitlement.tier
    ];
  }
  const isRunning = ['trial', 'active'].includes(subscription.state);
  return isRunning && !subscription.will_renew
    ? 'cancelled'
    : subscription.state;
}

/**
 * `subscription` is the user's own, or null if there is none or it has ended.
 * `payer` is another Owner, whose plan covers the organization instead.
 */
export default function StatusCard({entitlement, subscription, payer}) {
  const {t} = useTranslation('subscription');
  const styles = useStyles();
  const status = getStatus(entitlement, subscription);
  const planId =
    subscription?.plan ?? (entitlement.is_premium ? 'premium' : 'free');
  const store = STORES[subscription?.store];
  const date = subscription && formatDate(subscription.expires_at);

  return (
    <Card style={styles.card}>
      <View style={styles.titleRow}>
        <IconTile
          icon={status === 'free' ? 'leaf-outline' : 'diamond-outline'}
          tone={STATUS_TONES[status]}
        />
        <View style={styles.titles}>
          <View>
            <Text variant="caption" color="textSecondary">
              {t('currentPlan')}
            </Text>
            <Text role="heading" variant="heading">
              {t(`plans.${planId}.name`)}
            </Text>
          </View>
          {status !== 'free' && (
            <View>
              <Badge
                label={t(`status.${status}.badge`)}
                tone={STATUS_TONES[status]}
              />
            </View>
          )}
        </View>
      </View>
      <Text color="textSecondary">
        {t(`status.${status}.message`, {date, store: store?.name})}
      </Text>
      {payer && (
        <IconText icon="card-outline">
          {t('coverage.payer', {name: payer.name})}
        </IconText>
      )}
      {subscription && (
        <>
          <Coverage
            subscription={subscription}
            isPaidByOther={Boolean(payer)}
          />
          <Button
            isCompact
            variant="secondary"
            icon="open-outline"
            label={t('actions.manage', {store: store.name})}
            onPress={() => openWebPage(store.managementUrl)}
          />
        </>
      )}
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {gap: spacing.md},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  titles: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
}));
