import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {IconText, Text} from '../../components';
import {spacing} from '../../styles';

/** What a rule made of this search leaves out. */
export default function SavedSearchLimits({query, filters}) {
  const {t} = useTranslation('search');
  const isOpenOnly = filters.status.join() === 'open';
  const synonyms = query.excluded_synonym.join(', ');
  const limits = [
    t(isOpenOnly ? 'limits.notOpen' : 'limits.status'),
    (filters.min_value || filters.max_value) && t('limits.value'),
    (filters.deadline_from || filters.deadline_to) && t('limits.deadline'),
    synonyms && t('limits.synonyms', {synonyms}),
    query.is_spelling_exact && t('limits.spelling'),
  ].filter(Boolean);
  return (
    <View style={styles.list}>
      <Text variant="label">{t('limits.title')}</Text>
      {limits.map(limit => (
        <IconText key={limit} icon="remove-circle-outline" style={styles.line}>
          {limit}
        </IconText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.xs},
  line: {alignItems: 'flex-start'},
});
