import {moveOpportunity} from '../api/boardApi';
import i18n from '../locales';
import {formatMoney} from '../utils/money';
import {joinParts} from '../utils/text';
import {invalidateBoard, storeCard, storeMoveInTotals} from './boardCache';

const MAX_KNOWN_MOVE_COUNT = 100;

export default {
  send({
    id,
    organizationId,
    createdAt,
    payload: {opportunity, toStage, values},
  }) {
    const move = {
      ...values,
      id,
      to_stage: toStage,
      // The server uses only the difference of the two, so a wrong clock cancels out.
      acted_at: createdAt,
      sent_at: new Date().toISOString(),
      known_move_ids: opportunity.stage_log
        .slice(-MAX_KNOWN_MOVE_COUNT)
        .map(entry => entry.id),
    };
    return moveOpportunity(opportunity.id, move, organizationId);
  },

  onSent(queryClient, {outcome, opportunity}, entry) {
    if (outcome === 'applied') {
      storeMoveInTotals(queryClient, entry);
    }
    storeCard(queryClient, opportunity);
  },

  // A refusal means that the card on the server differs from the cached one.
  onRefused: invalidateBoard,

  describe({payload: {opportunity, toStage, values}}) {
    const amount = values.awarded_value ?? values.bid_value;
    const lines = [
      i18n.t('board:move.toStage', {stage: i18n.t(`board:stages.${toStage}`)}),
      amount && formatMoney(amount),
      values.reason,
    ];
    return {
      title: opportunity.notice.title,
      text: joinParts(...lines),
      route: {
        name: 'OpportunityDetail',
        params: {opportunityId: opportunity.id},
      },
    };
  },
};
