import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Banner, FormSheet} from '../../components';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {projectSheet} from '../../offline/sheetProjection';
import {formatMoney} from '../../utils/money';
import {isPositive} from '../../utils/pricing/formulas';
import BidOutcome from './BidOutcome';
import {isDiscountSheet} from './sheetText';
import {useSheetForm} from './useSheetForm';
import ValueField from './ValueField';
import {WarningBanners, WarningLabels} from './Warnings';

/** Returns a sheet of only the lines that the bid affects, as `values` would leave them. */
function previewBid(sheet, {line, lot}, values) {
  const lotName = lot?.name ?? line.lot;
  const lines = lotName
    ? sheet.lines.filter(other => other.lot === lotName)
    : [line];
  const edit = lot
    ? {lots: [{name: lot.name, ...values}]}
    : {lines: [{item_number: line.item_number, ...values}]};
  return projectSheet({...sheet, lines}, [{edit}]);
}

function LotOutcome({preview: {lots, lines}}) {
  const {t} = useTranslation('priceSheet');
  const [{totals, remainder}] = lots;
  const warnings = new Set(lines.flatMap(line => line.warnings));
  return (
    <>
      <BidOutcome totals={totals} />
      {isPositive(remainder) && (
        <Banner
          message={t('adjusted.remainder', {value: formatMoney(remainder)})}
        />
      )}
      <WarningLabels warnings={[...warnings]} />
    </>
  );
}

function LineOutcome({line}) {
  return (
    <>
      <BidOutcome totals={line} />
      <WarningBanners line={line} />
    </>
  );
}

/** Takes the final bid of `lot`, or else of `line`. A blank field clears it. */
export default function FinalBidSheet({
  card,
  sheet,
  line,
  lot,
  hint,
  onSaved,
  onClose,
}) {
  const {t} = useTranslation('priceSheet');
  const priceName = lot ? 'final_total' : 'final_unit_price';
  const name = isDiscountSheet(sheet) ? 'final_discount_percent' : priceName;
  const {form, values, editMutation, save} = useSheetForm({
    card,
    sheet,
    record: lot ?? line,
    names: [name],
  });
  // Spreading a large lot takes too long to repeat on each keystroke.
  const typedBid = useDebouncedValue(values[name]);
  const preview = useMemo(() => {
    const bid = isPositive(typedBid) ? typedBid : null;
    return previewBid(sheet, {line, lot}, {[name]: bid});
  }, [line, lot, name, sheet, typedBid]);
  const submitForm = () => save(() => onSaved(values[name]));

  return (
    <FormSheet
      title={
        lot ? t('lot', {name: lot.name}) : t('item', {number: line.item_number})
      }
      mutation={editMutation}
      onSubmit={submitForm}
      onClose={onClose}>
      <ValueField
        autoFocus
        control={form.control}
        name={name}
        decimalLimit={
          name === 'final_unit_price' && sheet.settings.price_decimals
        }
        hint={hint}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      {lot ? (
        <LotOutcome preview={preview} />
      ) : (
        <LineOutcome
          line={preview.lines.find(
            other => other.item_number === line.item_number,
          )}
        />
      )}
    </FormSheet>
  );
}
