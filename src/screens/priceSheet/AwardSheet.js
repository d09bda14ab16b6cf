import {useTranslation} from 'react-i18next';
import {FormSheet, Text} from '../../components';
import {formatMoney} from '../../utils/money';
import {
  calculateLine,
  getDefaultAward,
} from '../../utils/pricing/lineCalculation';
import {formatValueInput} from '../../utils/pricing/valueText';
import {useSheetForm} from './useSheetForm';
import ValueField, {FieldRow} from './ValueField';

/** Corrects the quantity and the price at which `line` was won. */
export default function AwardSheet({card, sheet, line, onClose}) {
  const {t} = useTranslation('priceSheet');
  const {form, values, editMutation, save} = useSheetForm({
    card,
    sheet,
    record: line,
    names: ['awarded_quantity', 'awarded_unit_price'],
    // The typed values count only beside a recorded result.
    addedValues: {result: 'won'},
  });
  const {quantity, price} = getDefaultAward(line);
  const preview = calculateLine(
    {...line, ...values, result: 'won'},
    sheet.settings,
    line.price,
  );
  return (
    <FormSheet
      title={t('item', {number: line.item_number})}
      mutation={editMutation}
      onSubmit={() => save(onClose)}
      onClose={onClose}>
      <Text color="textSecondary">{t('results.awardHint')}</Text>
      <FieldRow>
        <ValueField
          isInRow
          control={form.control}
          name="awarded_quantity"
          placeholder={formatValueInput('quantity', quantity)}
        />
        <ValueField
          isInRow
          control={form.control}
          name="awarded_unit_price"
          placeholder={formatValueInput('unit_price', price)}
        />
      </FieldRow>
      {Boolean(preview.awarded_total) && (
        <Text variant="bodyStrong">
          {t('totalOf', {value: formatMoney(preview.awarded_total)})}
        </Text>
      )}
    </FormSheet>
  );
}
