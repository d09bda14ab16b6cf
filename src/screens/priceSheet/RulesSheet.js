import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {FormSheet, SwitchRow} from '../../components';
import {useEditPriceSheet} from '../../hooks/usePriceSheet';
import {buildEdit} from '../../utils/edits';
import ChoiceChips from './ChoiceChips';

const CHOICES = {
  criterion: ['lowest_price', 'highest_discount'],
  price_decimals: [2, 3, 4, null],
};

/** Edits the sheet's settings, which the tender document states. */
export default function RulesSheet({card, sheet, onSaved, onClose}) {
  const {t} = useTranslation('priceSheet');
  const editMutation = useEditPriceSheet(card, sheet);
  const [seenSettings] = useState(sheet.settings);
  const [settings, setSettings] = useState(seenSettings);
  const setValue = (name, value) => setSettings({...settings, [name]: value});

  function saveSettings() {
    const edit = buildEdit(seenSettings, settings);
    if (Object.keys(edit.previous).length === 0) {
      onSaved();
    } else {
      editMutation.mutate({edit: {settings: edit}}, {onSuccess: onSaved});
    }
  }

  return (
    <FormSheet
      title={t('rules.title')}
      mutation={editMutation}
      onSubmit={saveSettings}
      onClose={onClose}>
      {Object.entries(CHOICES).map(([name, values]) => (
        <ChoiceChips
          key={name}
          label={t(`rules.${name}`)}
          values={values}
          value={settings[name]}
          getLabel={value => t(`choices.${name}.${value}`)}
          onChange={value => setValue(name, value)}
        />
      ))}
      <SwitchRow
        isPadded={false}
        title={t('choices.is_engineering.true')}
        subtitle={t('rules.engineeringHint')}
        value={settings.is_engineering}
        onChange={value => setValue('is_engineering', value)}
      />
    </FormSheet>
  );
}
