import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Badge,
  Card,
  DeadlineBadge,
  StatusBadge,
  Text,
} from '../../../components';
import {spacing} from '../../../styles';
import {formatMoney} from '../../../utils/money';
import {OPEN_STAGES} from '../../../utils/stages';
import {joinParts} from '../../../utils/text';
import {formatBuyer} from '../../notice/noticeText';
import {STAGE_APPEARANCES} from '../stageAppearance';

export default function NoticeSection({card: {stage, notice, isPending}}) {
  const {t} = useTranslation('board');
  const {icon, tone} = STAGE_APPEARANCES[stage];
  return (
    <Card style={styles.card}>
      <View style={styles.badges}>
        <Badge icon={icon} tone={tone} label={t(`stages.${stage}`)} />
        {OPEN_STAGES.includes(stage) ? (
          <DeadlineBadge
            deadline={notice.proposal_deadline}
            status={notice.status}
          />
        ) : (
          notice.status === 'revoked' && <StatusBadge status={notice.status} />
        )}
        {isPending && (
          <Badge icon="sync-outline" tone="neutral" label={t('card.pending')} />
        )}
      </View>
      <Text role="heading" variant="heading" numberOfLines={5}>
        {notice.title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {joinParts(formatBuyer(notice), notice.uf)}
      </Text>
      <View style={styles.estimate}>
        <Text variant="caption" color="textSecondary">
          {t('fields.estimated_value')}
        </Text>
        <Text variant={notice.estimated_value ? 'figure' : 'bodyStrong'}>
          {formatMoney(notice.estimated_value)}
        </Text>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs},
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginBottom: spacing.sm,
  },
  estimate: {marginTop: spacing.sm},
});
