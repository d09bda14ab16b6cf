import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Banner, Chip, ChipRow, Text} from '../../components';

function SpellingNote({query, explanation, onChange}) {
  const {t} = useTranslation('search');
  if (query.is_spelling_exact) {
    return (
      <Banner
        tone="neutral"
        icon="text-outline"
        title={t('spelling.exact', {text: query.q})}
        actionLabel={t('spelling.allowChanges')}
        onAction={() => onChange({is_spelling_exact: false})}
      />
    );
  }
  const {corrected_text: text, completions} = explanation;
  const words = completions.join(', ');
  if (!text && !words) {
    return null;
  }
  return (
    <Banner
      icon="sparkles-outline"
      title={text && t('spelling.corrected', {text})}
      message={words && t('spelling.completed', {words})}
      actionLabel={t('spelling.keepTyped')}
      onAction={() => onChange({is_spelling_exact: true})}
    />
  );
}

function SynonymChips({query, explanation: {synonyms}, onChange}) {
  const {t} = useTranslation('search');
  const excludedSynonyms = query.excluded_synonym;
  if (synonyms.length + excludedSynonyms.length === 0) {
    return null;
  }
  return (
    <ChipRow>
      <Text variant="caption" color="textSecondary" style={styles.rowLabel}>
        {t('synonyms.title')}
      </Text>
      {synonyms.map(synonym => (
        <Chip
          key={synonym}
          label={synonym}
          onRemove={() =>
            onChange({excluded_synonym: [...excludedSynonyms, synonym]})
          }
        />
      ))}
      {excludedSynonyms.length > 0 && (
        <Chip
          icon="arrow-undo-outline"
          label={t('synonyms.restore')}
          onPress={() => onChange({excluded_synonym: []})}
        />
      )}
    </ChipRow>
  );
}

/** Says how the search differs from the typed text. `onChange` merges into `query`. */
export default function QueryNotes({hasResults, ...noteProps}) {
  const {t} = useTranslation('search');
  const {is_reference: isReference, ignored_words: ignoredWords} =
    noteProps.explanation;
  return (
    <>
      {isReference && hasResults && (
        <Banner tone="neutral" icon="link-outline" message={t('reference')} />
      )}
      {ignoredWords.length > 0 && (
        <Banner
          tone="warning"
          message={t('ignoredWords', {words: ignoredWords.join(' ')})}
        />
      )}
      <SpellingNote {...noteProps} />
      <SynonymChips {...noteProps} />
    </>
  );
}

const styles = StyleSheet.create({rowLabel: {alignSelf: 'center'}});
