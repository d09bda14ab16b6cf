import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  Banner,
  Figure,
  FigureGrid,
  IconText,
  ListCard,
  ListRow,
} from '../../components';
import {useOutcome} from '../../hooks/useOutcome';
import {spacing} from '../../styles';
import {formatCnpj} from '../../utils/cnpj';
import {formatDay} from '../../utils/dates';
import {formatMoney} from '../../utils/money';
import {joinParts} from '../../utils/text';
import OutcomeAction, {getActionName} from './OutcomeAction';
import PriceGap from './PriceGap';
import WinnerRow from './WinnerRow';

const APPEARANCES = {
  won: {icon: 'trophy', tone: 'success'},
  lost: {icon: 'flag-outline', tone: 'error'},
  others: {icon: 'flag-outline', tone: 'neutral'},
  void: {icon: 'remove-circle-outline', tone: 'neutral'},
  partial: {icon: 'hourglass-outline', tone: 'primary'},
  withdrawn: {icon: 'alert-circle-outline', tone: 'warning'},
};
const COUNT_NAMES = ['won', 'lost', 'void', 'pending'];

/** Returns a key of `APPEARANCES`, or null while the portal has decided nothing. */
function getStateName(outcome, card) {
  if (outcome.is_withdrawn) {
    return 'withdrawn';
  }
  if (outcome.status === 'pending') {
    return outcome.result_date ? 'partial' : null;
  }
  const hasBid = outcome.suggested_stage || card.stage === 'lost';
  return outcome.status === 'lost' && !hasBid ? 'others' : outcome.status;
}

function describeCounts(outcome, t) {
  return joinParts(
    ...COUNT_NAMES.map(name => {
      const count = outcome[`${name}_count`];
      return count > 0 && t(`counts.${name}`, {count});
    }),
  );
}

function OutcomeCard({card, outcome, stateName, move}) {
  const {t} = useTranslation('outcome');
  const navigation = useNavigation();
  const actionName = getActionName(outcome, card);
  const otherCount = outcome.winner_count - outcome.winners.length;
  const openItems = () =>
    navigation.navigate(
      'NoticeDetail',
      {noticeId: card.notice_id, tab: 'items'},
      {pop: true},
    );
  return (
    <ListCard>
      <ListRow
        {...APPEARANCES[stateName]}
        title={t(`titles.${stateName}`)}
        subtitle={
          stateName === 'withdrawn'
            ? t('withdrawnHint')
            : describeCounts(outcome, t)
        }
      />
      {outcome.awarded_value && (
        <FigureGrid>
          <Figure
            label={t(outcome.pending_count ? 'valueSoFar' : 'value')}
            value={formatMoney(outcome.awarded_value)}
            caption={t('resultDate', {date: formatDay(outcome.result_date)})}
          />
        </FigureGrid>
      )}
      {outcome.branch_cnpj && (
        <View style={styles.note}>
          <IconText icon="git-branch-outline">
            {t('branch', {cnpj: formatCnpj(outcome.branch_cnpj)})}
          </IconText>
        </View>
      )}
      {outcome.gap && outcome.status !== 'won' && (
        <PriceGap gap={outcome.gap} />
      )}
      {actionName && (
        <OutcomeAction
          name={actionName}
          card={card}
          outcome={outcome}
          move={move}
        />
      )}
      {outcome.winners.map(winner => (
        <WinnerRow key={winner.cnpj ?? winner.name ?? ''} winner={winner} />
      ))}
      {!outcome.is_withdrawn && (
        <ListRow
          title={t('openItems')}
          titleColor="primary"
          subtitle={otherCount > 0 && t('otherWinners', {count: otherCount})}
          onPress={openItems}
        />
      )}
    </ListCard>
  );
}

/** The portal's result for a card, with the move that confirms it. */
export default function OutcomeSection({card, move}) {
  const {t} = useTranslation('outcome');
  const {data: outcome, isError, refetch} = useOutcome(card);
  if (!outcome) {
    return (
      isError &&
      card.notice.status === 'awarded' && (
        <Banner
          tone="warning"
          message={t('loadFailed')}
          actionLabel={t('common:actions.retry')}
          onAction={() => refetch()}
        />
      )
    );
  }
  const stateName = getStateName(outcome, card);
  return (
    stateName && (
      <OutcomeCard
        card={card}
        outcome={outcome}
        stateName={stateName}
        move={move}
      />
    )
  );
}

const styles = StyleSheet.create({
  note: {paddingVertical: spacing.md, paddingHorizontal: spacing.lg},
});
