import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Chip,
  ChipRow,
  FieldFrame,
  MoneyField,
  SwitchField,
} from '../../components';
import {parseMoney} from '../../utils/money';
import KeywordField from './KeywordField';
import {listSearchFilters} from './ruleFilters';

export default function FilterFields({form, modalityNames, onChangeValue}) {
  const {t} = useTranslation('rules');
  const {control} = form;
  const values = useWatch({control});
  const searchFilters = listSearchFilters(
    {...values, modality_names: modalityNames},
    t,
  );

  function validateMaxValue(text, {min_value}) {
    const maxValue = Number(parseMoney(text).value ?? Infinity);
    const minValue = Number(parseMoney(min_value).value ?? 0);
    return maxValue >= minValue || t('errors.rule_value_range_invalid');
  }

  return (
    <>
      <KeywordField form={form} name="excluded" tone="error" />
      <MoneyField
        control={control}
        name="min_value"
        label={t('filters.minValue')}
        hint={t('filters.valueHint')}
      />
      <MoneyField
        control={control}
        name="max_value"
        label={t('filters.maxValue')}
        placeholder={t('filters.noLimit')}
        rules={{validate: validateMaxValue}}
      />
      <SwitchField
        control={control}
        name="is_small_business_only"
        label={t('filters.smallBusiness')}
        hint={t('filters.smallBusinessHint')}
      />
      {searchFilters.length > 0 && (
        <FieldFrame label={t('filters.savedSearch')}>
          <ChipRow isWrapped>
            {searchFilters.map(({name, label, emptyValue}) => (
              <Chip
                key={name}
                isSelected
                label={label}
                onRemove={() => onChangeValue(name, emptyValue)}
              />
            ))}
          </ChipRow>
        </FieldFrame>
      )}
    </>
  );
}
