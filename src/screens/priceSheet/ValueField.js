import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Text, TextField} from '../../components';
import {spacing} from '../../styles';
import {
  countDecimals,
  getRemainingPercent,
  isPositive,
} from '../../utils/pricing/formulas';
import {
  formatValueInput,
  isMoneyField,
  isPercentField,
  parseValue,
} from '../../utils/pricing/valueText';

const MAX_LENGTHS = {
  description: 10_000,
  unit: 100,
  brand: 100,
  model: 100,
  lot: 30,
};
const COST_FIELDS = ['unit_cost', 'unit_freight'];

function validateValue({name, text, decimalLimit, t}) {
  const {value, error} = parseValue(name, text);
  if (!value) {
    return error;
  }
  if (name in MAX_LENGTHS) {
    const count = MAX_LENGTHS[name];
    return value.length <= count || t('common:validation.maxLength', {count});
  }
  const acceptsZero = isPercentField(name) || COST_FIELDS.includes(name);
  if (!acceptsZero && !isPositive(value)) {
    return t('board:fields.positive');
  }
  return decimalLimit && countDecimals(value) > decimalLimit
    ? t('validation.decimals', {limit: decimalLimit})
    : undefined;
}

/** The rule of a form's margin field: with the tax, it must leave part of the price. */
export function validateRates(texts, t) {
  const rates = ['tax_percent', 'margin_percent'].map(
    name => parseValue(name, texts[name]).value,
  );
  return getRemainingPercent(...rates).gt(0) || t('validation.rates');
}

export function FieldRow({children}) {
  return <View style={styles.row}>{children}</View>;
}

/** The input for the field `name` of a line or a lot, with its label, keypad and rules. */
export default function ValueField({
  name,
  decimalLimit,
  validate,
  isInRow,
  ...fieldProps
}) {
  const {t} = useTranslation('priceSheet');
  const numberProps = !(name in MAX_LENGTHS) && {
    inputMode: 'decimal',
    selectTextOnFocus: true,
    prefix: isMoneyField(name) ? 'R$' : undefined,
    trailing: isPercentField(name) && (
      <Text variant="input" color="textSecondary" style={styles.suffix}>
        %
      </Text>
    ),
    normalize: text =>
      formatValueInput(name, parseValue(name, text).value) || text,
  };
  return (
    <TextField
      name={name}
      label={t(`fields.${name}`)}
      rules={{
        validate: {
          value: text =>
            validateValue({name, text: text ?? '', decimalLimit, t}),
          form: (_text, texts) => validate?.(texts, t),
        },
      }}
      style={isInRow && styles.column}
      {...numberProps}
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'flex-start', gap: spacing.md},
  column: {flex: 1},
  suffix: {marginRight: spacing.md},
});
