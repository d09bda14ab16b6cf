import {useQueryClient} from '@tanstack/react-query';
import {memo} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {IconTile, Text, Touchable} from '../../components';
import {createStyles} from '../../styles';
import {formatTime} from '../../utils/dates';
import {ALERT_KINDS} from './alertKinds';
import {openAlert} from './openAlert';

// The server joins an alert's headline and its organization's name with this.
const TITLE_SEPARATOR = ' · ';

function AlertRow({alert}) {
  const {t} = useTranslation('alerts');
  const styles = useStyles();
  const queryClient = useQueryClient();
  const [headline, ...organizationName] = alert.title.split(TITLE_SEPARATOR);
  const time = formatTime(alert.created_at);
  const labels = [!alert.read && t('unread'), alert.title, alert.body, time];
  return (
    <Touchable
      aria-label={labels.filter(Boolean).join('. ')}
      onPress={() => openAlert(queryClient, alert, 'Alerts')}
      style={styles.row}>
      <IconTile
        icon="notifications-outline"
        {...ALERT_KINDS[alert.kind]}
        {...(alert.read && {tone: 'neutral'})}
      />
      <View style={styles.texts}>
        <View style={styles.headlineRow}>
          <Text
            variant={alert.read ? 'body' : 'bodyStrong'}
            numberOfLines={2}
            style={styles.headline}>
            {headline}
          </Text>
          {!alert.read && <View style={styles.unreadDot} />}
        </View>
        <Text
          color={alert.read ? 'textSecondary' : 'text'}
          numberOfLines={4}
          style={styles.body}>
          {alert.body}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {[time, ...organizationName].join(TITLE_SEPARATOR)}
        </Text>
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
  body: {fontSize: 13, lineHeight: 18},
  unreadDot: {
    width: 8,
    height: 8,
    borderRadius: radius.round,
    backgroundColor: colors.primary,
  },
}));
