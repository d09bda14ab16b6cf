import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet} from '../../components';
import {parseTexts} from '../../utils/pricing/valueText';
import {useQuickEdit} from './useQuickEdit';
import ValueField from './ValueField';

function suggestLotName({lots}) {
  const numbers = lots.map(({name}) => Number(name)).filter(Number.isInteger);
  return String(Math.max(0, ...numbers) + 1);
}

/** Puts `lines` in one lot, or takes them out of theirs. */
export default function LotSheet({card, sheet, lines, onSaved, onClose}) {
  const {t} = useTranslation('priceSheet');
  const {editMutation, editLines} = useQuickEdit(card, sheet);
  const {control, handleSubmit} = useForm({
    defaultValues: {lot: suggestLotName(sheet)},
  });
  const submitForm = handleSubmit(async texts => {
    if (await editLines(lines, () => parseTexts(texts, ['lot']))) {
      onSaved();
    }
  });
  return (
    <FormSheet
      title={t('menu.lot')}
      mutation={editMutation}
      submitLabel={t('applyTo', {count: lines.length})}
      onSubmit={submitForm}
      onClose={onClose}>
      <ValueField
        selectTextOnFocus
        control={control}
        name="lot"
        hint={t('lotHint')}
        onSubmitEditing={submitForm}
      />
    </FormSheet>
  );
}
