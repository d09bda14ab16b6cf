import {editPriceSheet} from '../api/priceSheetApi';
import {OPPORTUNITY_KEY, PRICE_SHEETS_KEY} from '../api/queryKeys';
import i18n from '../locales';
import {getErrorCode, getErrorMessage} from '../utils/errors';
import {isPositive} from '../utils/pricing/formulas';
import {describeTarget, describeValues} from '../utils/pricing/valueText';
import {findCachedCard, storeCard} from './boardCache';
import {requeueMutation} from './mutationQueue';
import {mergeSheetUpdate} from './sheetProjection';

function storeCardValues(queryClient, opportunityId, update) {
  const card =
    queryClient.getQueryData([...OPPORTUNITY_KEY, opportunityId]) ??
    findCachedCard(queryClient, ({id}) => id === opportunityId)?.card;
  const values = {
    bid_value: update.bid_value,
    awarded_value: update.awarded_value,
    is_bid_from_sheet: isPositive(update.totals.total),
  };
  if (card && Object.keys(values).some(name => card[name] !== values[name])) {
    storeCard(queryClient, {...card, ...values});
  }
}

function getConflicts(error) {
  return error?.response.data?.conflicts ?? [];
}

/** Makes the edit of a line, a lot or the settings replace the values in `conflicts`. */
function overrideConflicts(edit, conflicts) {
  return conflicts
    .filter(
      ({item_number: number = null, lot = null}) =>
        number === (edit.item_number ?? null) && lot === (edit.name ?? null),
    )
    .reduce(
      (result, conflict) => ({
        [conflict.field]: conflict.requested_value,
        ...result,
        previous: {
          ...result.previous,
          [conflict.field]: conflict.current_value,
        },
      }),
      edit,
    );
}

function describeConflict({item_number, lot, field, current_value}) {
  return i18n.t('priceSheet:currentValue', {
    target: describeTarget({item_number, name: lot}),
    value: describeValues({[field]: current_value}),
  });
}

/** @type {import('./mutationHandlers').MutationHandler} */
export default {
  send({id, organizationId, payload: {opportunityId, edit}}) {
    return editPriceSheet(opportunityId, {...edit, id}, organizationId);
  },

  onSent(queryClient, update, {payload: {opportunityId}}) {
    const queryKey = [...PRICE_SHEETS_KEY, opportunityId];
    queryClient.setQueryData(
      queryKey,
      sheet => sheet && mergeSheetUpdate(sheet, update),
    );
    // A read that started before the edit, also a prefetch, would restore the old values.
    queryClient.invalidateQueries({
      queryKey,
      fetchStatus: 'fetching',
      refetchType: 'all',
    });
    storeCardValues(queryClient, opportunityId, update);
  },

  onRefused(queryClient) {
    queryClient.invalidateQueries({queryKey: PRICE_SHEETS_KEY});
  },

  resend({id, payload, error}) {
    const {settings, lines, lots} = payload.edit;
    const overrideEdit = edit => overrideConflicts(edit, getConflicts(error));
    return requeueMutation(id, {
      ...payload,
      // They were computed from the sheet as it was before the refusal.
      cardValues: {},
      edit: {
        settings: settings && overrideEdit(settings),
        lines: lines?.map(overrideEdit),
        lots: lots?.map(overrideEdit),
      },
    });
  },

  describe({payload: {opportunityId, noticeTitle, edit}, error}) {
    const {settings, lines = [], lots = []} = edit;
    return {
      title: noticeTitle,
      text: [settings, ...lines, ...lots]
        .filter(Boolean)
        .map(part => `${describeTarget(part)}: ${describeValues(part)}`)
        .concat(getConflicts(error).map(describeConflict))
        .join('\n'),
      route: {
        name: 'OpportunityDetail',
        params: {opportunityId, tab: 'items'},
      },
    };
  },

  describeError(error) {
    return getErrorCode(error) === 'edit_conflict'
      ? i18n.t('priceSheet:conflict')
      : getErrorMessage(error, 'priceSheet');
  },
};
