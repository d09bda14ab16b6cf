import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Chip, ChipRow, IconButton, IconText, Input} from '../../components';
import {spacing} from '../../styles';
import KeywordChip from './KeywordChip';
import {listKeywords, MAX_KEYWORD_COUNT} from './ruleValues';

/** The form value is `{keywords, draft}`, so that saving keeps a keyword that was only typed. */
export default function KeywordField({
  control,
  name,
  tone = 'primary',
  suggestions = [],
  validate,
}) {
  const {t} = useTranslation('rules');
  const validateKeywords = (value, formValues) =>
    listKeywords(value).length > MAX_KEYWORD_COUNT
      ? t('keywords.tooMany', {count: MAX_KEYWORD_COUNT})
      : validate?.(formValues);
  const {field, fieldState} = useController({
    control,
    name,
    rules: {validate: validateKeywords},
  });
  const {keywords, draft} = field.value;
  const allKeywords = listKeywords(field.value);
  const newSuggestions = suggestions.filter(
    keyword => !keywords.includes(keyword),
  );

  function addDraft() {
    field.onChange({keywords: allKeywords, draft: ''});
  }

  function editKeyword(keyword) {
    field.onChange({
      keywords: allKeywords.filter(other => other !== keyword),
      draft: keyword,
    });
  }

  function removeKeyword(keyword) {
    field.onChange({
      keywords: keywords.filter(other => other !== keyword),
      draft,
    });
  }

  return (
    <View style={styles.field}>
      <Input
        ref={field.ref}
        label={t(`keywords.${name}.label`)}
        placeholder={t(`keywords.${name}.placeholder`)}
        hint={t(`keywords.${name}.hint`, {count: MAX_KEYWORD_COUNT})}
        error={fieldState.error?.message}
        value={draft}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior={draft ? 'submit' : 'blurAndSubmit'}
        onChangeText={text => field.onChange({keywords, draft: text})}
        onSubmitEditing={addDraft}
        trailing={
          draft.trim() !== '' && (
            <IconButton
              icon="add-circle"
              color="primary"
              label={t('addItem', {label: draft})}
              onPress={addDraft}
            />
          )
        }
      />
      {keywords.length > 0 && (
        <View style={styles.chips}>
          {keywords.map(keyword => (
            <KeywordChip
              key={keyword}
              keyword={keyword}
              tone={tone}
              onEdit={() => editKeyword(keyword)}
              onRemove={() => removeKeyword(keyword)}
            />
          ))}
        </View>
      )}
      {newSuggestions.length > 0 && allKeywords.length < MAX_KEYWORD_COUNT && (
        <>
          <IconText icon="sparkles" iconColor="primary">
            {t('keywords.suggestions')}
          </IconText>
          <ChipRow>
            {newSuggestions.map(keyword => (
              <Chip
                key={keyword}
                aria-label={t('addItem', {label: keyword})}
                icon="add"
                label={keyword}
                onPress={() =>
                  field.onChange({keywords: [...keywords, keyword], draft})
                }
              />
            ))}
          </ChipRow>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
