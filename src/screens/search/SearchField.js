import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {Chip, ChipRow, SearchInput} from '../../components';
import {useCompletions} from '../../hooks/useSearch';
import {spacing} from '../../styles';

const DEBOUNCE_MS = 500;

/**
 * Debounces the typed text, so a keystroke renders only this field.
 * While the user types, completions take the place of `children`.
 */
export default function SearchField({
  initialText,
  action,
  onChange,
  onSubmit,
  children,
}) {
  const {t} = useTranslation('search');
  const [typedText, setTypedText] = useState(initialText);
  const [isTyping, setIsTyping] = useState(false);
  const text = typedText.trim();
  const completions = useCompletions(isTyping ? typedText.trimStart() : '');

  useEffect(() => {
    const timer = setTimeout(() => onChange(text), text ? DEBOUNCE_MS : 0);
    return () => clearTimeout(timer);
  }, [onChange, text]);

  useEffect(() => {
    const listener = Keyboard.addListener('keyboardDidHide', () =>
      setIsTyping(false),
    );
    return () => listener.remove();
  }, []);

  function typeText(newText) {
    setTypedText(newText);
    setIsTyping(true);
  }

  function submitText(submittedText) {
    setIsTyping(false);
    onSubmit(submittedText);
  }

  function selectCompletion(completion) {
    // The space lets the user go on to the next word.
    setTypedText(`${completion} `);
    submitText(completion);
  }

  return (
    <>
      <View style={styles.row}>
        <SearchInput
          isOnHeader
          value={typedText}
          placeholder={t('placeholder')}
          onChangeText={typeText}
          onSubmitEditing={() => submitText(text)}
          style={styles.input}
        />
        {action}
      </View>
      {completions.length > 0 ? (
        <ChipRow aria-label={t('completions')}>
          {completions.map(completion => (
            <Chip
              key={completion}
              isOnHeader
              icon="search"
              label={completion.split(/\s/).pop()}
              onPress={() => selectCompletion(completion)}
            />
          ))}
        </ChipRow>
      ) : (
        children
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: spacing.sm},
  input: {flex: 1},
});
