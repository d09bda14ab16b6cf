import {fetchOpportunity, moveOpportunity} from '../api/boardApi';
import {getQueueTimes} from '../api/queueTimes';
import i18n from '../locales';
import {formatMoney} from '../utils/money';
import {joinParts} from '../utils/text';
import {invalidateBoard, storeCard, storeMoveInTotals} from './boardCache';
import {requeueMutation} from './mutationQueue';

// The server takes 100 ids: this many of the stage log and of the field changes.
const KNOWN_ID_COUNT = 50;

function listKnownIds({stage_log, field_changes = []}) {
  return [
    ...new Set([
      ...stage_log.slice(-KNOWN_ID_COUNT).map(entry => entry.id),
      ...field_changes.slice(-KNOWN_ID_COUNT).map(change => change.action_id),
    ]),
  ];
}

/** @type {import('./mutationHandlers').MutationHandler} */
export default {
  send({id, organizationId, createdAt, payload}) {
    const {opportunity, toStage, values, undoneMove} = payload;
    const move = {
      ...values,
      ...getQueueTimes(createdAt),
      id,
      to_stage: toStage,
      known_move_ids: listKnownIds(opportunity),
      undoes_move_id: undoneMove?.id,
    };
    return moveOpportunity(opportunity.id, move, organizationId);
  },

  onSent(queryClient, {opportunity}, {payload}) {
    storeMoveInTotals(queryClient, payload.opportunity, opportunity);
    storeCard(queryClient, opportunity);
  },

  // With its first time, the move would lose to the reopening that now allows it.
  async resend({id, organizationId, payload}) {
    const seenCard = payload.opportunity;
    const card = await fetchOpportunity(
      seenCard.id,
      undefined,
      organizationId,
    ).catch(() => seenCard);
    // The move that brought this bid can have been refused too.
    const hasUnsentBid =
      seenCard.isPending && seenCard.bid_value && !card.bid_value;
    await requeueMutation(id, {
      ...payload,
      opportunity: card,
      values: {
        ...(hasUnsentBid && {bid_value: seenCard.bid_value}),
        ...payload.values,
      },
    });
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
