import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ActionBar, IconButton, Input} from '../../components';
import {useUnsavedInput} from '../../stores/unsavedInputStore';

const MAX_QUESTION_LENGTH = 1000;

export default function Composer({isWaiting, onSend, onAttach}) {
  const {t} = useTranslation('chat');
  const [text, setText] = useState('');
  const question = text.trim();
  const isTooLong = question.length > MAX_QUESTION_LENGTH;
  const canSend = question.length > 0 && !isTooLong && !isWaiting;
  useUnsavedInput(question.length > 0);

  function sendQuestion() {
    if (canSend) {
      onSend(question);
      setText('');
    }
  }

  return (
    <ActionBar>
      <IconButton
        variant="tinted"
        icon="attach"
        label={t('reference.attach')}
        onPress={onAttach}
      />
      <Input
        aria-label={t('placeholder')}
        placeholder={t('placeholder')}
        value={text}
        error={
          isTooLong
            ? t('common:validation.maxLength', {count: MAX_QUESTION_LENGTH})
            : undefined
        }
        returnKeyType="send"
        submitBehavior="submit"
        onChangeText={setText}
        onSubmitEditing={sendQuestion}
        style={styles.input}
      />
      <IconButton
        variant="filled"
        icon="arrow-up"
        label={t('send')}
        disabled={!canSend}
        onPress={sendQuestion}
      />
    </ActionBar>
  );
}

const styles = StyleSheet.create({input: {flex: 1}});
