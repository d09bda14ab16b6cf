import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import Button from './Button';
import OptionRow from './OptionRow';
import Sheet from './Sheet';

function OpenMultiOptionSheet({title, options, values, onApply, onClose}) {
  const {t} = useTranslation();
  const [draftValues, setDraftValues] = useState(values);

  function toggleValue(value) {
    setDraftValues(current =>
      current.includes(value)
        ? current.filter(other => other !== value)
        : [...current, value],
    );
  }

  function applyValues() {
    onClose();
    onApply(draftValues);
  }

  return (
    <Sheet
      isOpen
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('actions.clear')}
            disabled={draftValues.length === 0}
            onPress={() => setDraftValues([])}
          />
          <Button isExpanded label={t('actions.apply')} onPress={applyValues} />
        </>
      }>
      <View>
        {options.map(option => (
          <OptionRow
            key={option.value}
            option={option}
            role="checkbox"
            isChecked={draftValues.includes(option.value)}
            onPress={() => toggleValue(option.value)}
          />
        ))}
      </View>
    </Sheet>
  );
}

/** Mounts on open, so that the draft selection starts from `values`. */
export default function MultiOptionSheet({isOpen, ...sheetProps}) {
  return isOpen ? <OpenMultiOptionSheet {...sheetProps} /> : null;
}
