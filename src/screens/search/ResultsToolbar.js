import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Icon,
  OptionSheet,
  Shimmer,
  Text,
  TextLink,
  Touchable,
} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {spacing} from '../../styles';
import {formatCount} from '../../utils/numbers';

const ORDERS = ['newest', 'deadline'];

function ResultCount({query}) {
  const {t} = useTranslation('search');
  if (!query.data) {
    return query.isLoading ? (
      <Shimmer width={96} style={styles.countShimmer} />
    ) : null;
  }
  const {count, is_capped: isCapped} = query.data;
  return (
    <Text variant="bodyStrong" aria-live="polite">
      {t(isCapped ? 'cappedCount' : 'count', {
        count,
        total: formatCount(count),
      })}
    </Text>
  );
}

export default function ResultsToolbar({
  countQuery,
  order,
  onOrderChange,
  onSave,
}) {
  const {t} = useTranslation('search');
  const orderSheet = useDisclosure();
  return (
    <View style={styles.toolbar}>
      <Touchable
        accessibilityHint={t('order.title')}
        onPress={orderSheet.open}
        style={styles.summary}>
        <ResultCount query={countQuery} />
        <View style={styles.order}>
          <Text variant="caption" color="textSecondary">
            {t(`order.${order}.label`)}
          </Text>
          <Icon name="chevron-down" size={13} />
        </View>
      </Touchable>
      {onSave && (
        <TextLink
          icon="notifications-outline"
          label={t('save.action')}
          onPress={onSave}
          style={styles.saveLink}
        />
      )}
      <OptionSheet
        isOpen={orderSheet.isOpen}
        title={t('order.title')}
        options={ORDERS.map(value => ({
          value,
          label: t(`order.${value}.label`),
          description: t(`order.${value}.description`),
        }))}
        value={order}
        onSelect={onOrderChange}
        onClose={orderSheet.close}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginVertical: -spacing.xs,
  },
  summary: {minHeight: 44, justifyContent: 'center'},
  countShimmer: {marginVertical: 3},
  order: {flexDirection: 'row', alignItems: 'center', gap: 2},
  saveLink: {flexShrink: 1},
});
