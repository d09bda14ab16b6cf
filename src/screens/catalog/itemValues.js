import {formatCnae} from '../../utils/cnae';
import {formatUnitPriceInput, parseMoney} from '../../utils/money';

export function convertToFormValues(item = {}) {
  return {
    name: item.name ?? '',
    description: item.description ?? '',
    unit: item.unit ?? '',
    cost: formatUnitPriceInput(item.cost),
    brand: item.brand ?? '',
    code: item.code ?? '',
    cnae: item.cnae ? {code: item.cnae, name: item.cnae_name} : null,
  };
}

export function convertToRequest(values) {
  return {
    ...values,
    cnae: values.cnae?.code ?? null,
    cost: parseMoney(values.cost, {isUnitPrice: true}).value,
  };
}

export function buildConflictFields(t) {
  return {
    name: {label: t('form.name')},
    description: {label: t('form.description')},
    unit: {label: t('form.unit')},
    cost: {label: t('form.cost'), format: text => `R$ ${text}`},
    brand: {label: t('form.brand')},
    code: {label: t('form.code')},
    cnae: {
      label: t('form.cnae'),
      format: ({code, name}) => `${formatCnae(code)} ${name ?? ''}`,
    },
  };
}
