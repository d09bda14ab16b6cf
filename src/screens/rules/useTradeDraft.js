import {useMutation} from '@tanstack/react-query';
import {useEffect, useRef, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {useFetchRuleDraft, useRuleDraft} from '../../hooks/useRules';
import {applyDraft} from './applyDraft';
import {listExclusions, removeRepeatedKeywords} from './keywordValues';
import {convertToFormValues, convertToRequest, EMPTY_OFFER} from './ruleValues';

const DEBOUNCE_MS = 400;

/**
 * Keeps the form's codes and keywords in sync with its `offer`: what the user
 * typed, the trades picked and the codes to start from.
 */
export function useTradeDraft(form) {
  const {control, getValues, setValue} = form;
  const fetchDraft = useFetchRuleDraft();
  const offerKey = JSON.stringify(useWatch({control, name: 'offer'}));
  const appliedKey = useRef(offerKey);
  const [shownOffer, setShownOffer] = useState(getValues('offer'));
  const draft = useRuleDraft(shownOffer).data;

  function markApplied(offer) {
    appliedKey.current = JSON.stringify(offer);
    setShownOffer(offer);
  }

  async function applyOffer(keptValues = form.formState.defaultValues) {
    while (appliedKey.current !== JSON.stringify(getValues('offer'))) {
      const previousKey = appliedKey.current;
      const offers = [JSON.parse(previousKey), {...getValues('offer')}];
      const drafts = await Promise.all(offers.map(fetchDraft));
      // An overlapping call may have applied another offer meanwhile.
      if (appliedKey.current === previousKey) {
        applyDraft(form, ...drafts, keptValues);
        markApplied(offers[1]);
        form.clearErrors('offer');
      }
    }
  }

  /** Makes the offer exactly `trades`, without changing the rule. */
  function replaceOffer(trades) {
    const offer = {...EMPTY_OFFER, trade_ids: trades.map(trade => trade.id)};
    markApplied(offer);
    setValue('offer', offer, {shouldDirty: true});
  }

  async function removeTrade(trade) {
    replaceOffer(draft.trades);
    const others = draft.trades.filter(other => other.id !== trade.id);
    setValue(
      'offer.trade_ids',
      others.map(other => other.id),
    );
    await applyOffer(convertToFormValues({}));
  }

  async function completeRule() {
    await applyOffer();
    const {keywords, cnae_codes} = convertToRequest(getValues());
    const completedDraft = await fetchDraft({keywords, cnae_codes});
    const exclusions = removeRepeatedKeywords([
      ...listExclusions(getValues()),
      ...completedDraft.excluded_keywords,
    ]);
    setValue('included', {
      keywords: completedDraft.words,
      draft: '',
      isJoined: true,
    });
    setValue('excluded', {keywords: exclusions, draft: ''});
    setValue('cnaes', completedDraft.cnae_details, {shouldDirty: true});
    replaceOffer(completedDraft.trades);
  }

  const update = useMutation({mutationFn: action => action()});
  const completion = useMutation({mutationFn: completeRule});
  const applyLatestOffer = useRef();
  applyLatestOffer.current = () => update.mutate(applyOffer);

  useEffect(() => {
    const timer = setTimeout(() => applyLatestOffer.current(), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [offerKey]);

  return {
    draft,
    error: update.error ?? completion.error,
    isPending: update.isPending || completion.isPending,
    completion,
    applyOffer: () => update.mutateAsync(applyOffer),
    removeTrade: trade => update.mutate(() => removeTrade(trade)),
  };
}
