import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {OptionSheet, TextLink} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useMarkAllMatchesSeen} from '../../hooks/useMatches';
import {showErrorToast} from '../../stores/toastStore';
import {spacing} from '../../styles';
import {formatMunicipality} from '../rules/ruleValues';
import PortalStatus from './PortalStatus';

const ORDERS = ['score', 'newest', 'deadline', 'distance'];

function MarkAllSeenLink({listedAt}) {
  const {t} = useTranslation('feed');
  const mutation = useMarkAllMatchesSeen();
  return (
    <TextLink
      icon="checkmark-done"
      label={t('markAllSeen')}
      disabled={mutation.isPending}
      onPress={() =>
        mutation.mutate(listedAt, {
          onError: error => showErrorToast(error, 'feed'),
        })
      }
    />
  );
}

function OrderLink({order, origins, onChange}) {
  const {t} = useTranslation('feed');
  const sheet = useDisclosure();
  const originNames = origins.map(formatMunicipality).join(', ');
  const options = ORDERS.map(value => {
    const disabled = value === 'distance' && origins.length === 0;
    return {
      value,
      disabled,
      label: t(`order.${value}.label`),
      description: t(
        `order.${value}.${disabled ? 'unavailable' : 'description'}`,
        {originNames},
      ),
    };
  });
  return (
    <>
      <TextLink
        icon="swap-vertical"
        label={t(`order.${order}.short`)}
        aria-label={t('order.title')}
        aria-valuetext={t(`order.${order}.label`)}
        onPress={sheet.open}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        title={t('order.title')}
        options={options}
        value={order}
        onSelect={onChange}
        onClose={sheet.close}
      />
    </>
  );
}

export default function FeedToolbar({query, filter, order, onOrderChange}) {
  const isOnline = useIsOnline();
  const firstPage = query.data?.pages[0];
  const hasMatches = query.items.length > 0;
  return (
    <View style={styles.toolbar}>
      <View style={styles.status}>
        {filter === 'unseen' && hasMatches ? (
          <MarkAllSeenLink listedAt={firstPage.listed_at} />
        ) : (
          isOnline && <PortalStatus />
        )}
      </View>
      {/* It stays when another order fails to load, so that the user can change the order back. */}
      {(hasMatches || order !== ORDERS[0]) && (
        <OrderLink
          order={order}
          origins={firstPage?.origins ?? []}
          onChange={onOrderChange}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the invisible part of the touch targets.
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 44,
    marginTop: -spacing.md,
    marginBottom: -spacing.sm,
  },
  status: {flex: 1},
});
