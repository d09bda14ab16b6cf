import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {FormSheet, SwitchRow, Text} from '../../components';
import {useIsOnline} from '../../hooks/useIsOnline';
import {useUpdatePricingDefaults} from '../../hooks/usePriceSheet';
import {pickValues} from '../../utils/edits';
import {parseTexts, toTexts} from '../../utils/pricing/valueText';
import {useQuickEdit} from './useQuickEdit';
import ValueField, {FieldRow, validateRates} from './ValueField';

const NAMES = ['tax_percent', 'margin_percent'];

/** Each rate on which `lines` agree, or else the company's. */
function getInitialRates(lines, defaults) {
  const getRate = name => {
    const rates = new Set(lines.map(line => line[name]).filter(Boolean));
    return rates.size === 1 ? [...rates][0] : defaults[name];
  };
  return Object.fromEntries(NAMES.map(name => [name, getRate(name)]));
}

/** Sets the tax and the margin of `lines`, and optionally the company's defaults. */
export default function RatesSheet({card, sheet, lines, onSaved, onClose}) {
  const {t} = useTranslation('priceSheet');
  const isOnline = useIsOnline();
  const {editLines} = useQuickEdit(card, sheet);
  const defaultsUpdate = useUpdatePricingDefaults();
  const [isDefault, setIsDefault] = useState(
    NAMES.every(name => !sheet.defaults[name]),
  );
  const {control, handleSubmit} = useForm({
    defaultValues: toTexts(getInitialRates(lines, sheet.defaults), NAMES),
  });
  const savesDefaults = isOnline && (isDefault || lines.length === 0);

  async function applyRates(rates) {
    // A blank field keeps each line's own rate.
    const names = NAMES.filter(name => rates[name]);
    const isEmpty = lines.length === 0 || names.length === 0;
    if (isEmpty || (await editLines(lines, () => pickValues(rates, names)))) {
      onSaved();
    }
  }

  function saveRates(texts) {
    const rates = parseTexts(texts, NAMES);
    if (savesDefaults) {
      defaultsUpdate.mutate(rates, {onSuccess: () => applyRates(rates)});
    } else {
      applyRates(rates);
    }
  }

  return (
    <FormSheet
      title={t('menu.rates')}
      mutation={defaultsUpdate}
      submitLabel={
        lines.length > 0 ? t('applyTo', {count: lines.length}) : undefined
      }
      canSubmit={lines.length > 0 || savesDefaults}
      onSubmit={handleSubmit(saveRates)}
      onClose={onClose}>
      <Text color="textSecondary">{t('rates.explanation')}</Text>
      <FieldRow>
        <ValueField isInRow control={control} name="tax_percent" />
        <ValueField
          isInRow
          control={control}
          name="margin_percent"
          validate={validateRates}
        />
      </FieldRow>
      <SwitchRow
        isPadded={false}
        title={t('rates.isDefault')}
        subtitle={t(isOnline ? 'rates.defaultHint' : 'rates.offlineHint')}
        value={savesDefaults}
        disabled={!isOnline || lines.length === 0}
        onChange={setIsDefault}
      />
    </FormSheet>
  );
}
