import {formatDay, formatTime, toDay, toInstant} from '../../../utils/dates';
import {formatMoneyInput, parseMoney} from '../../../utils/money';
import {formatMunicipality} from '../../rules/ruleValues';

export function convertToFormValues(card = {}) {
  const {municipality_code: code, proposal_deadline: deadline} = card;
  return {
    title: card.title ?? '',
    agency: card.agency ?? '',
    number: card.number ?? '',
    modality_code: card.modality_code ?? null,
    municipality: code ? {code, name: card.municipality, uf: card.uf} : null,
    day: toDay(deadline),
    time: deadline ? formatTime(deadline) : '',
    estimated_value: formatMoneyInput(card.estimated_value),
    is_price_registration: card.is_price_registration ?? false,
  };
}

export function convertToRequest({municipality, day, time, ...values}) {
  return {
    ...values,
    number: values.number.trim() || null,
    municipality_code: municipality?.code ?? null,
    // A quotation often states only its last day.
    proposal_deadline: toInstant(day, time || '23:59'),
    estimated_value: parseMoney(values.estimated_value).value,
  };
}

export function buildConflictFields(t, modalityOptions) {
  return {
    title: {label: t('manual.title')},
    agency: {label: t('manual.agency')},
    number: {label: t('manual.number')},
    modality_code: {
      label: t('manual.modality'),
      format: code => modalityOptions.find(({value}) => value === code)?.label,
    },
    municipality: {label: t('manual.municipality'), format: formatMunicipality},
    day: {label: t('manual.day'), format: formatDay},
    time: {label: t('manual.time')},
    estimated_value: {
      label: t('fields.estimated_value'),
      format: text => `R$ ${text}`,
    },
    is_price_registration: {
      label: t('manual.priceRegistration'),
      format: () => t('manual.priceRegistration'),
    },
  };
}
