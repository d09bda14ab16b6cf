import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  formatMoneyInput,
  formatUnitPriceInput,
  parseMoney,
} from '../../utils/money';
import IconButton from '../IconButton';
import Input from './Input';
import {useField} from './useField';

// Both parts are dot-separated labels, without the punctuation that the server refuses.
const EMAIL_LABEL = String.raw`[^\s@.,;:()<>[\]\\"]+`;
const EMAIL_PATTERN = new RegExp(
  String.raw`^\s*${EMAIL_LABEL}(\.${EMAIL_LABEL})*@${EMAIL_LABEL}(\.${EMAIL_LABEL})+\s*$`,
);
const MAX_EMAIL_LENGTH = 254;
const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

/** `mask` rewrites the text on each keystroke, and `normalize` on blur. */
export function TextField({
  control,
  name,
  rules,
  isRequired,
  mask,
  normalize,
  ...inputProps
}) {
  const {field, error} = useField({control, name, rules, isRequired});

  function handleBlur() {
    if (normalize && field.value) {
      field.onChange(normalize(field.value));
    }
    field.onBlur();
  }

  return (
    <Input
      ref={field.ref}
      value={field.value ?? ''}
      error={error}
      onChangeText={text => field.onChange(mask ? mask(text) : text)}
      onBlur={handleBlur}
      {...inputProps}
    />
  );
}

export function MaskedField(fieldProps) {
  return <TextField autoCorrect={false} autoComplete="off" {...fieldProps} />;
}

export function EmailField(fieldProps) {
  const {t} = useTranslation();
  return (
    <TextField
      isRequired
      label={t('fields.email')}
      placeholder={t('fields.emailPlaceholder')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_EMAIL_LENGTH}
      rules={{pattern: {value: EMAIL_PATTERN, message: t('validation.email')}}}
      {...fieldProps}
    />
  );
}

export function PasswordField({isNew, ...fieldProps}) {
  const {t} = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  const minLength = {
    value: MIN_PASSWORD_LENGTH,
    message: t('validation.minLength', {count: MIN_PASSWORD_LENGTH}),
  };
  const maxLength = {
    value: MAX_PASSWORD_LENGTH,
    message: t('validation.maxLength', {count: MAX_PASSWORD_LENGTH}),
  };

  return (
    <TextField
      isRequired
      label={t('fields.password')}
      hint={isNew ? minLength.message : undefined}
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      rules={isNew ? {minLength, maxLength} : {maxLength}}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}

function normalizeMoneyText(text, isUnitPrice) {
  const {value} = parseMoney(text, {isUnitPrice});
  const formatValue = isUnitPrice ? formatUnitPriceInput : formatMoneyInput;
  return value ? formatValue(value) : text;
}

/** The form value is the typed text; `parseMoney` converts it for the API. */
export function MoneyField({isUnitPrice, rules = {}, ...fieldProps}) {
  const validate = (text, formValues) =>
    parseMoney(text, {isUnitPrice}).error ?? rules.validate?.(text, formValues);
  return (
    <TextField
      prefix="R$"
      placeholder="0,00"
      inputMode="decimal"
      normalize={text => normalizeMoneyText(text, isUnitPrice)}
      rules={{...rules, validate}}
      {...fieldProps}
    />
  );
}
