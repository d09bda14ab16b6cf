import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Sheet, SwitchField, Text} from '../../components';
import {formatMoneyInput, parseMoney} from '../../utils/money';
import MunicipalitySheet from '../rules/MunicipalitySheet';
import {BuyerField, DistanceField, MunicipalitiesField} from './buyerFields';
import BuyerSheet from './BuyerSheet';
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
  distance: {distance: null},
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
  const hasFilter = filterName => hasEveryFilter || name === filterName;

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
      {hasEveryFilter && (
        <>
          <ListFilterField control={control} name="uf" />
          <MunicipalitiesField control={control} />
        </>
      )}
      {hasFilter('distance') && <DistanceField control={control} />}
      {hasEveryFilter && (
        <>
          <BuyerField control={control} />
          <ListFilterField control={control} name="status" />
          <ListFilterField control={control} name="modality" />
          <ListFilterField control={control} name="portal" />
        </>
      )}
      {hasFilter('value') && <ValueRangeFields control={control} />}
      {name === 'value' && (
        <Text variant="caption" color="textSecondary">
          {t('value.hint')}
        </Text>
      )}
      {hasFilter('deadline') && (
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
  const {t} = useTranslation('search');
  if (name === 'buyer') {
    return (
      <BuyerSheet onSelect={buyer => onApply({buyer})} onClose={onClose} />
    );
  }
  if (name === 'municipalities') {
    return (
      <MunicipalitySheet
        title={t('filters.municipalities')}
        onSelect={municipality => onApply({municipalities: [municipality]})}
        onClose={onClose}
      />
    );
  }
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
