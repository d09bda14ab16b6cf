import {formatCep} from '@brazilian-utils/brazilian-utils/format-cep';
import {formatCpf} from '@brazilian-utils/brazilian-utils/format-cpf';
import {isValidCep} from '@brazilian-utils/brazilian-utils/is-valid-cep';
import {isValidCpf} from '@brazilian-utils/brazilian-utils/is-valid-cpf';
import {STATE_OPTIONS} from '../../utils/states';

const TAX_REGIMES = [
  'mei',
  'simples_nacional',
  'presumed_profit',
  'actual_profit',
];
// An area code and a number, after an optional country or trunk prefix; or a toll-free number.
const PHONE_PATTERN = /^(?:(0[3589]00\d{7})|(?:55|0)?([1-9]{2}9?\d{8}))$/;

function getDigits(text) {
  return text.replace(/\D/g, '');
}

function parsePhone(text) {
  const match = getDigits(text).match(PHONE_PATTERN);
  return match && (match[1] ?? match[2]);
}

function formatPhone(text) {
  const phone = parsePhone(text);
  if (!phone) {
    return text;
  }
  return phone.startsWith('0')
    ? phone.replace(/(\d{4})(\d{3})/, '$1 $2 ')
    : phone.replace(/(\d{2})(\d+)(\d{4})/, '($1) $2-$3');
}

const WORDS = {input: {autoCapitalize: 'words'}};
const CODE = {input: {autoCapitalize: 'none', autoCorrect: false}};

/**
 * The profile's fields by section. A text field has `input` props, and can have
 * `format`, `parse` and `isValid`. A choice has `getOptions`, and a switch `isSwitch`.
 */
export const PROFILE_SECTIONS = {
  company: {
    trade_name: WORDS,
    own_brands: WORDS,
    state_registration: CODE,
    tax_regime: {
      getOptions: t =>
        TAX_REGIMES.map(value => ({value, label: t(`taxRegimes.${value}`)})),
    },
    is_cooperative: {isSwitch: true},
    employs_apprentices: {isSwitch: true},
  },
  address: {
    postal_code: {
      format: formatCep,
      parse: getDigits,
      isValid: isValidCep,
      input: {mask: formatCep, inputMode: 'numeric', placeholder: '00000-000'},
    },
    street_address: WORDS,
    district: WORDS,
    city: WORDS,
    uf: {getOptions: () => STATE_OPTIONS},
  },
  contacts: {
    phone: {
      format: formatPhone,
      parse: parsePhone,
      isValid: parsePhone,
      input: {
        normalize: formatPhone,
        inputMode: 'tel',
        placeholder: '(00) 00000-0000',
      },
    },
    contact_email: {isEmail: true},
  },
  representative: {
    representative_name: WORDS,
    representative_role: {},
    representative_cpf: {
      format: formatCpf,
      parse: getDigits,
      isValid: isValidCpf,
      input: {
        mask: formatCpf,
        inputMode: 'numeric',
        placeholder: '000.000.000-00',
      },
    },
    representative_identity: CODE,
  },
  bank_account: {
    bank_name: WORDS,
    bank_branch: CODE,
    bank_account: CODE,
    pix_key: CODE,
  },
};

export const PROFILE_FIELDS = Object.assign(
  {},
  ...Object.values(PROFILE_SECTIONS),
);

function mapFields(getValue) {
  return Object.fromEntries(
    Object.entries(PROFILE_FIELDS).map(([name, field]) => [
      name,
      getValue(name, field),
    ]),
  );
}

export function convertToFormValues(profile) {
  return mapFields((name, {isSwitch, format = String}) =>
    isSwitch ? profile[name] : format(profile[name] ?? ''),
  );
}

export function convertToRequest(values) {
  return mapFields((name, {isSwitch, parse = String}) =>
    isSwitch ? values[name] : parse(values[name].trim()) || null,
  );
}

/** Returns a form value as the user reads it. */
export function describeValue(t, name, value) {
  const {isSwitch, getOptions} = PROFILE_FIELDS[name];
  if (isSwitch) {
    return t(value ? 'profile.yes' : 'profile.no');
  }
  return getOptions?.(t).find(option => option.value === value)?.label ?? value;
}
