import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Avatar,
  Badge,
  Card,
  DeadlineBadge,
  IconButton,
  IconText,
  StatusBadge,
  Text,
} from '../../components';
import {spacing} from '../../styles';
import {formatDate} from '../../utils/dates';
import {formatWholeMoney} from '../../utils/money';
import {getCardValue, OPEN_STAGES} from '../../utils/stages';
import {joinParts} from '../../utils/text';
import NextTaskLine from '../tasks/NextTaskLine';
import {STAGE_APPEARANCES} from './stageAppearance';

const AVATAR_SIZE = 28;
const MOVE_BUTTON_WIDTH = 28;

function describeCardState(card, t) {
  const {stage, pending_document_count: count} = card;
  if (card.isPending) {
    return {icon: 'sync-outline', text: t('card.pending')};
  }
  if (!OPEN_STAGES.includes(stage)) {
    return {
      icon: STAGE_APPEARANCES[stage].icon,
      color: stage === 'awarded' ? 'success' : undefined,
      text: t('card.closedOn', {
        stage: t(`stages.${stage}`),
        date: formatDate(card.stage_changed_at),
      }),
    };
  }
  if (count === 0 && !card.is_tender_read) {
    return {
      icon: 'document-text-outline',
      text: t('vault:checklist.unverifiedCard'),
    };
  }
  return count > 0
    ? {
        icon: 'document-text-outline',
        color: 'error',
        text: t('card.pendingDocuments', {count}),
      }
    : {
        icon: 'document-text-outline',
        color: 'success',
        text: t('card.documentsReady'),
      };
}

function CardBadge({card: {stage, notice}}) {
  const {t} = useTranslation('board');
  if (stage === 'submitted' && notice.status === 'closed') {
    return <Badge tone="neutral" label={t('card.awaitingResult')} />;
  }
  if (OPEN_STAGES.includes(stage)) {
    return (
      <DeadlineBadge
        isCompact
        deadline={notice.proposal_deadline}
        status={notice.status}
      />
    );
  }
  if (notice.status === 'revoked') {
    return <StatusBadge status={notice.status} />;
  }
  const isPriceRegistration =
    stage === 'awarded' && notice.is_price_registration;
  return isPriceRegistration ? (
    <Badge label={t('card.priceRegistration')} />
  ) : null;
}

/** `label` is an optional line above the title, for lists that mix stages. */
export default function OpportunityCard({card, label, onOpen, onMove, style}) {
  const {t} = useTranslation('board');
  const {notice, assignee_name: assigneeName} = card;
  const value = getCardValue(card);
  const {icon, color, text} = describeCardState(card, t);
  const moveButtonOffset = assigneeName ? AVATAR_SIZE + spacing.sm : 0;

  return (
    <View>
      <Card
        onPress={onOpen && (() => onOpen(card))}
        style={[styles.card, style]}>
        {Boolean(label) && (
          <Text variant="captionStrong" color="primary">
            {label}
          </Text>
        )}
        <Text variant="cardTitle" numberOfLines={2}>
          {notice.title}
        </Text>
        <Text variant="caption" color="textSecondary" numberOfLines={1}>
          {joinParts(
            notice.municipality ?? notice.agency,
            notice.uf,
            card.reason,
          )}
        </Text>
        <View style={styles.valueRow}>
          <Text
            variant={value ? 'bodyStrong' : 'body'}
            color={value ? 'text' : 'textSecondary'}>
            {value ? formatWholeMoney(value) : t('card.noValue')}
          </Text>
          <CardBadge card={card} />
        </View>
        <NextTaskLine card={card} />
        <View style={styles.footer}>
          <IconText
            icon={icon}
            color={color}
            style={[styles.state, onMove && styles.stateBeforeButton]}>
            {text}
          </IconText>
          {Boolean(assigneeName) && (
            <Avatar name={assigneeName} size={AVATAR_SIZE} />
          )}
        </View>
      </Card>
      {/* A sibling of the card, because screen readers skip a button inside a button. */}
      {onMove && (
        <IconButton
          icon="swap-horizontal-outline"
          label={t('move.action')}
          onPress={() => onMove(card)}
          style={[styles.moveButton, {marginRight: moveButtonOffset}]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {gap: spacing.xs, paddingTop: 14, paddingBottom: spacing.md},
  valueRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.xs,
    marginTop: 2,
  },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: AVATAR_SIZE,
  },
  state: {flex: 1},
  stateBeforeButton: {marginRight: MOVE_BUTTON_WIDTH},
  moveButton: {position: 'absolute', right: 7, bottom: 5},
});
