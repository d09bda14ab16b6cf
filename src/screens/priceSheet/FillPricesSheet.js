import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {FormSheet, OptionRow, Text} from '../../components';
import {
  applyDiscount,
  chooseDecimals,
  isPositive,
} from '../../utils/pricing/formulas';
import {parseValue} from '../../utils/pricing/valueText';
import {isDiscountSheet} from './sheetText';
import {useQuickEdit} from './useQuickEdit';
import ValueField from './ValueField';

// Each source, and the price that a line needs for it.
const SOURCE_FIELDS = {
  minimum: 'minimum_price',
  estimate: 'estimated_unit_price',
};

function getMinimumValues(line, sheet) {
  // A minimum above the estimate cannot be stated as a discount.
  return isDiscountSheet(sheet) && isPositive(line.maximum_discount_percent)
    ? {discount_percent: line.maximum_discount_percent}
    : {unit_price: line.minimum_price};
}

function getDiscountedValues({estimated_unit_price: estimate}, sheet, percent) {
  if (isDiscountSheet(sheet)) {
    return {discount_percent: percent};
  }
  const decimals = chooseDecimals(sheet.settings.price_decimals, [estimate]);
  const price = applyDiscount(estimate, percent, decimals);
  return {unit_price: isPositive(price) ? price : null};
}

/** Prices `lines` at once, by their minimum prices or by their estimates. */
export default function FillPricesSheet({
  card,
  sheet,
  lines,
  onSaved,
  onClose,
}) {
  const {t} = useTranslation('priceSheet');
  const {editMutation, editLines} = useQuickEdit(card, sheet);
  const listLines = key =>
    lines.filter(line => isPositive(line[SOURCE_FIELDS[key]]));
  const [source, setSource] = useState(
    listLines('minimum').length > 0 ? 'minimum' : 'estimate',
  );
  const {control, handleSubmit} = useForm({shouldUnregister: true});
  const filledLines = listLines(source);

  async function fillPrices({discount_percent: text = ''}) {
    const percent = parseValue('discount_percent', text).value ?? '0';
    const getValues = line =>
      source === 'minimum'
        ? getMinimumValues(line, sheet)
        : getDiscountedValues(line, sheet, percent);
    if (await editLines(filledLines, getValues)) {
      onSaved();
    }
  }

  return (
    <FormSheet
      title={t('menu.fill')}
      mutation={editMutation}
      submitLabel={t('applyTo', {count: filledLines.length})}
      canSubmit={filledLines.length > 0}
      onSubmit={handleSubmit(fillPrices)}
      onClose={onClose}>
      {lines.length === 0 && (
        <Text color="textSecondary">{t('fill.allPriced')}</Text>
      )}
      <View>
        {Object.keys(SOURCE_FIELDS).map(key => (
          <OptionRow
            key={key}
            role="radio"
            option={{
              label: t(`fill.${key}`),
              description: t(`fill.${key}Hint`, {count: listLines(key).length}),
            }}
            isChecked={key === source}
            onPress={() => setSource(key)}
          />
        ))}
      </View>
      {source === 'estimate' && (
        <ValueField
          control={control}
          name="discount_percent"
          label={t('fill.discount')}
          placeholder="0"
        />
      )}
    </FormSheet>
  );
}
