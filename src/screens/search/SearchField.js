import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {SearchInput} from '../../components';

const DEBOUNCE_MS = 500;

/** Keeps the typed text to itself until a pause, so a keystroke renders only this field. */
export default function SearchField({initialText, onChange, onSubmit, style}) {
  const {t} = useTranslation('search');
  const [typedText, setTypedText] = useState(initialText);
  const text = typedText.trim();

  useEffect(() => {
    const timer = setTimeout(() => onChange(text), text ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [onChange, text]);

  return (
    <SearchInput
      isOnHeader
      value={typedText}
      placeholder={t('placeholder')}
      onChangeText={setTypedText}
      onSubmitEditing={() => onSubmit(text)}
      style={style}
    />
  );
}
