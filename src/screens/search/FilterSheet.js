import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Sheet, SwitchField, Text} from '../../components';
import {formatMoneyInput, parseMoney} from '../../utils/money';
import {
  DeadlineRangeFields,
  ListFilterField,
  ValueRangeFields,
} from './filterFields';
import ListFilterSheet from './ListFilterSheet';
import {EMPTY_FILTERS, SWITCH_FILTER_NAMES} from './searchFilters';

const LIST_FILTER_NAMES = ['uf', 'status', 'modality', 'portal'];
const CLEARED_VALUES = {
  all: EMPTY_FILTERS,
  value: {min_value: null, max_value: null},
  deadline: {deadline_from: null, deadline_to: null},
};

function convertValueRange(filters, convert) {
  return {
    ...filters,
    min_value: convert(filters.min_value),
    max_value: convert(filters.max_value),
  };
}

function FilterFormSheet({name, filters, onApply, onClose}) {
  const {t} = useTranslation('search');
  const {control, handleSubmit, reset, setValue} = useForm({
    defaultValues: convertValueRange(filters, formatMoneyInput),
  });
  const hasEveryFilter = name === 'all';

  const clearFields = () =>
    reset(
      convertValueRange(
        {...filters, ...CLEARED_VALUES[name]},
        formatMoneyInput,
      ),
    );
  const applyFilters = handleSubmit(values => {
    onClose();
    onApply(convertValueRange(values, text => parseMoney(text).value));
  });

  return (
    <Sheet
      isOpen
      title={t(`filters.${name}`)}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('common:actions.clear')}
            onPress={clearFields}
          />
          <Button
            isExpanded
            label={t('common:actions.apply')}
            onPress={applyFilters}
          />
        </>
      }>
      {hasEveryFilter &&
        LIST_FILTER_NAMES.map(fieldName => (
          <ListFilterField key={fieldName} control={control} name={fieldName} />
        ))}
      {name !== 'deadline' && <ValueRangeFields control={control} />}
      {name === 'value' && (
        <Text variant="caption" color="textSecondary">
          {t('value.hint')}
        </Text>
      )}
      {name !== 'value' && (
        <DeadlineRangeFields control={control} setValue={setValue} />
      )}
      {hasEveryFilter &&
        SWITCH_FILTER_NAMES.map(fieldName => (
          <SwitchField
            key={fieldName}
            control={control}
            name={fieldName}
            label={t(`filters.${fieldName}`)}
            hint={t(`filters.hints.${fieldName}`)}
          />
        ))}
    </Sheet>
  );
}

/** An open sheet for the filter `name`, or for every filter if `name` is `all`. */
export default function FilterSheet({name, filters, onApply, onClose}) {
  return LIST_FILTER_NAMES.includes(name) ? (
    <ListFilterSheet
      name={name}
      values={filters[name]}
      onApply={values => onApply({[name]: values})}
      onClose={onClose}
    />
  ) : (
    <FilterFormSheet
      name={name}
      filters={filters}
      onApply={onApply}
      onClose={onClose}
    />
  );
}
