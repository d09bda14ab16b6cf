import {useTranslation} from 'react-i18next';
import {useDisclosure} from '../../hooks/useDisclosure';
import OptionSheet from '../OptionSheet';
import SwitchRow from '../SwitchRow';
import DateInput from './DateInput';
import SelectInput from './SelectInput';
import {useField} from './useField';

export function DateField({control, name, rules, isRequired, ...inputProps}) {
  const {field, error} = useField({control, name, rules, isRequired});
  return (
    <DateInput
      value={field.value}
      error={error}
      isClearable={!isRequired}
      onChange={field.onChange}
      {...inputProps}
    />
  );
}

export function SelectField({
  control,
  name,
  rules,
  isRequired,
  label,
  options,
  ...inputProps
}) {
  const {t} = useTranslation();
  const required = isRequired && t('validation.choice');
  const {field, error} = useField({control, name, rules: {required, ...rules}});
  const sheet = useDisclosure();
  const selectedOption = options.find(option => option.value === field.value);
  return (
    <>
      <SelectInput
        label={label}
        valueLabel={selectedOption?.label}
        error={error}
        onPress={sheet.open}
        {...inputProps}
      />
      <OptionSheet
        isOpen={sheet.isOpen}
        title={label}
        options={options}
        value={field.value ?? null}
        onSelect={field.onChange}
        onClose={sheet.close}
      />
    </>
  );
}

export function SwitchField({control, name, rules, label, hint, ...rowProps}) {
  const {field} = useField({control, name, rules});
  return (
    <SwitchRow
      isPadded={false}
      title={label}
      subtitle={hint}
      value={field.value}
      onChange={field.onChange}
      {...rowProps}
    />
  );
}
