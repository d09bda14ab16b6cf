import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Icon, IconText, Shimmer, Text, Touchable} from '../../components';
import {spacing} from '../../styles';
import {getErrorMessage, getErrorStatus} from '../../utils/errors';
import {formatCount} from '../../utils/numbers';

const INVALID_INPUT_STATUS = 422;

/** The live count of the rule form, beside its save button. */
export default function PreviewSummary({query, onOpen}) {
  const {t} = useTranslation('rules');

  if (!query.isEnabled || query.isPaused) {
    return (
      <View style={styles.summary}>
        <Text variant="caption" color="textSecondary" style={styles.texts}>
          {t(query.isPaused ? 'preview.offline' : 'preview.idle')}
        </Text>
      </View>
    );
  }
  if (getErrorStatus(query.error) === INVALID_INPUT_STATUS) {
    return (
      <View style={styles.summary}>
        <Text role="alert" variant="caption" color="error" style={styles.texts}>
          {getErrorMessage(query.error, 'rules')}
        </Text>
      </View>
    );
  }
  if (query.isError) {
    return (
      <Touchable onPress={() => query.refetch()} style={styles.summary}>
        <IconText icon="refresh" style={styles.texts}>
          {t('preview.failed')}
        </IconText>
      </Touchable>
    );
  }
  if (!query.data) {
    return (
      <View style={styles.summary}>
        <Shimmer width={140} height={32} />
      </View>
    );
  }
  const {feed_count: count, excluded_count: excludedCount} = query.data;
  return (
    <Touchable
      aria-live="polite"
      aria-busy={query.isPlaceholderData}
      accessibilityHint={t('preview.open')}
      onPress={onOpen}
      style={[styles.summary, query.isPlaceholderData && styles.outdated]}>
      <Text variant="figure" color="primary">
        {query.data.is_estimate && '~'}
        {formatCount(count)}
      </Text>
      <View style={styles.texts}>
        <Text variant="captionStrong">{t('preview.notices', {count})}</Text>
        <Text variant="caption" color="textSecondary">
          {t('preview.period')}
        </Text>
        {excludedCount > 0 && (
          <Text variant="caption" color="error">
            {t('preview.excludedCount', {
              count: excludedCount,
              total: formatCount(excludedCount),
            })}
          </Text>
        )}
      </View>
      <Icon name="chevron-up" size={18} color="primary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 48,
  },
  texts: {flexShrink: 1},
  outdated: {opacity: 0.5},
});
