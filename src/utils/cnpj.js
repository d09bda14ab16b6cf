import {formatCnpj as applyCnpjMask} from '@brazilian-utils/brazilian-utils/format-cnpj';
import {isValidCnpj as checkCnpj} from '@brazilian-utils/brazilian-utils/is-valid-cnpj';

// Version 2 covers both the numeric and the alphanumeric form.
const CNPJ_OPTIONS = {version: 2};
const ROOT_LENGTH = 8;

export const CNPJ_LENGTH = 14;

export function normalizeCnpj(text) {
  return text.toUpperCase().replace(/[^0-9A-Z]/g, '');
}

export function formatCnpj(text) {
  return applyCnpjMask(normalizeCnpj(text), CNPJ_OPTIONS);
}

/** The branches of a company share the root of their CNPJ. */
export function isSameCompany(cnpj, otherCnpj) {
  return Boolean(cnpj?.startsWith(otherCnpj.slice(0, ROOT_LENGTH)));
}

export function isValidCnpj(text) {
  return checkCnpj(normalizeCnpj(text), CNPJ_OPTIONS);
}
