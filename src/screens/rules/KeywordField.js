import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconButton, Input} from '../../components';
import {spacing} from '../../styles';
import KeywordChip from './KeywordChip';
import {
  listExclusions,
  listKeywords,
  MAX_KEYWORD_COUNT,
  removeRepeatedKeywords,
} from './keywordValues';
import {useCollapsedList} from './useCollapsedList';

const COLLAPSED_COUNT = 6;

/** The form value is `{keywords, draft}`, so that saving keeps a keyword that was only typed. */
export default function KeywordField({form, name, tone = 'primary'}) {
  const {t} = useTranslation('rules');
  const validate = value =>
    value.isJoined ||
    listKeywords(value).length <= MAX_KEYWORD_COUNT ||
    t(`keywords.${name}.tooMany`, {count: MAX_KEYWORD_COUNT});
  const {field, fieldState} = useController({
    control: form.control,
    name,
    rules: {validate},
  });
  const {keywords, draft} = field.value;
  const {shownEntries, toggle} = useCollapsedList(
    keywords,
    COLLAPSED_COUNT,
    'keywords.showAll',
  );
  const changeField = changes =>
    field.onChange({...form.getValues(name), ...changes});
  const omitKeyword = keyword =>
    form.getValues(name).keywords.filter(other => other !== keyword);

  function addDraft() {
    const exclusions = listExclusions(form.getValues());
    // A new keyword comes first, where a collapsed list shows it.
    const typedKeywords = listKeywords({keywords: [], draft});
    changeField({
      keywords: removeRepeatedKeywords([...typedKeywords, ...keywords]),
      draft: '',
    });
    form.setValue(
      'excluded',
      {keywords: exclusions, draft: ''},
      {shouldDirty: true},
    );
  }

  function editKeyword(keyword) {
    addDraft();
    changeField({keywords: omitKeyword(keyword), draft: keyword});
  }

  return (
    <View style={styles.field}>
      <Input
        ref={field.ref}
        label={t(`keywords.${name}.label`)}
        placeholder={t(`keywords.${name}.placeholder`)}
        hint={t(`keywords.${name}.hint`)}
        error={fieldState.error?.message}
        value={draft}
        autoCapitalize="none"
        returnKeyType="done"
        submitBehavior={draft ? 'submit' : 'blurAndSubmit'}
        onChangeText={text => changeField({draft: text})}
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
          {shownEntries.map(keyword => (
            <KeywordChip
              key={keyword}
              keyword={keyword}
              tone={tone}
              onEdit={() => editKeyword(keyword)}
              onRemove={() => changeField({keywords: omitKeyword(keyword)})}
            />
          ))}
        </View>
      )}
      {toggle}
    </View>
  );
}

const styles = StyleSheet.create({
  field: {gap: spacing.sm},
  chips: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
});
