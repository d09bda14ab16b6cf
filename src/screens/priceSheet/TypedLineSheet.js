import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet, TextField} from '../../components';
import {useEditPriceSheet} from '../../hooks/usePriceSheet';
import {parseTexts, toTexts} from '../../utils/pricing/valueText';
import ItemFields, {ITEM_FIELDS} from './ItemFields';
import {buildTypedLine} from './sheetChanges';

const MAX_NUMBER_LENGTH = 9;

/** Adds a line that the user types, for an item that no portal lists. */
export default function TypedLineSheet({card, sheet, onSaved, onClose}) {
  const {t} = useTranslation('priceSheet');
  const editMutation = useEditPriceSheet(card, sheet);
  const {control, handleSubmit} = useForm({
    defaultValues: {
      ...toTexts({}, ITEM_FIELDS),
      number: String(sheet.next_item_number),
    },
  });
  const validateNumber = text =>
    !sheet.lines.some(line => line.item_number === Number(text)) ||
    t('validation.numberTaken');

  function addLine(texts) {
    const values = parseTexts(texts, ITEM_FIELDS);
    editMutation.mutate(buildTypedLine(Number(texts.number), values, sheet), {
      onSuccess: onSaved,
    });
  }

  return (
    <FormSheet
      title={t('add.type')}
      mutation={editMutation}
      submitLabel={t('common:actions.add')}
      onSubmit={handleSubmit(addLine)}
      onClose={onClose}>
      <ItemFields control={control} />
      <TextField
        isRequired
        control={control}
        name="number"
        label={t('add.number')}
        inputMode="numeric"
        maxLength={MAX_NUMBER_LENGTH}
        mask={text => text.replace(/\D/g, '')}
        rules={{validate: validateNumber}}
      />
    </FormSheet>
  );
}
