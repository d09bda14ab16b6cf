import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Badge,
  CollapsingHeader,
  DeadlineBadge,
  StatusBadge,
} from '../../../components';
import {useClientName} from '../../../hooks/useSession';
import {spacing} from '../../../styles';
import {OPEN_STAGES} from '../../../utils/stages';
import {joinParts} from '../../../utils/text';
import {formatModality} from '../../notice/noticeText';
import {STAGE_APPEARANCES} from '../stageAppearance';

export default function OpportunityHeader({card, ...headerProps}) {
  const {t} = useTranslation('board');
  const clientName = useClientName();
  const {stage, notice, isPending} = card;
  const {icon, tone} = STAGE_APPEARANCES[stage];
  return (
    <CollapsingHeader
      eyebrow={joinParts(clientName, formatModality(notice))}
      title={notice.title}
      details={
        <View style={styles.badges}>
          <Badge icon={icon} tone={tone} label={t(`stages.${stage}`)} />
          {OPEN_STAGES.includes(stage) ? (
            <DeadlineBadge
              deadline={notice.proposal_deadline}
              status={notice.status}
            />
          ) : (
            notice.status === 'revoked' && <StatusBadge status="revoked" />
          )}
          {card.is_manual && (
            <Badge
              icon="lock-closed-outline"
              tone="neutral"
              label={t('manual.badge')}
            />
          )}
          {isPending && (
            <Badge
              icon="sync-outline"
              tone="neutral"
              label={t('card.pending')}
            />
          )}
        </View>
      }
      {...headerProps}
    />
  );
}

const styles = StyleSheet.create({
  badges: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
