import {useQueryClient} from '@tanstack/react-query';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Badge, IconTile, Text, Touchable} from '../../components';
import {createStyles, getToneColor} from '../../styles';
import {formatTime} from '../../utils/dates';
import {ALERT_KINDS} from './alertKinds';
import {openAlert} from './openAlert';

function AlertRow({alert}) {
  const {t} = useTranslation('alerts');
  const styles = useStyles();
  const queryClient = useQueryClient();
  const {headline, subject, details} = alert;
  // A newer server can send a kind that this version lacks.
  const kind = ALERT_KINDS[alert.kind] ?? ALERT_KINDS.status_change;
  const tone = alert.read ? 'neutral' : kind.tone;
  const time = formatTime(alert.created_at);
  const labels = [!alert.read && t('unread'), alert.title, alert.body, time];
  return (
    <Touchable
      aria-label={labels.filter(Boolean).join('. ')}
      onPress={() => openAlert(queryClient, alert, 'Alerts')}
      style={styles.row}>
      <IconTile icon={kind.icon} tone={tone} />
      <View style={styles.texts}>
        <View style={styles.headlineRow}>
          <Text
            variant="captionStrong"
            color={getToneColor(tone)}
            numberOfLines={2}
            style={styles.headline}>
            {headline}
          </Text>
          <Text variant="caption" color="textSecondary">
            {time}
          </Text>
          {!alert.read && <View style={styles.unreadDot} />}
        </View>
        <Text variant={alert.read ? 'body' : 'bodyStrong'} numberOfLines={2}>
          {subject}
        </Text>
        {Boolean(details) && (
          <Text variant="caption" color="textSecondary" numberOfLines={3}>
            {details}
          </Text>
        )}
        <Badge
          tone="neutral"
          isUppercase={false}
          label={alert.organization_name}
          style={styles.organization}
        />
      </View>
    </Touchable>
  );
}

export default memo(AlertRow);

const useStyles = createStyles(({colors, radius, spacing}) => ({
  row: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  texts: {flex: 1, gap: 2},
  headlineRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  headline: {flex: 1},
  organization: {marginTop: spacing.xs},
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
