import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';

/** Like `useController`; with `isRequired`, blank text counts as missing. */
export function useField({control, name, rules = {}, isRequired}) {
  const {t} = useTranslation();
  const validators =
    typeof rules.validate === 'function'
      ? {custom: rules.validate}
      : rules.validate;
  const validatePresence = value =>
    !isRequired ||
    String(value ?? '').trim() !== '' ||
    t('validation.required');
  const {field, fieldState} = useController({
    control,
    name,
    rules: {...rules, validate: {presence: validatePresence, ...validators}},
  });
  return {field, error: fieldState.error?.message};
}
