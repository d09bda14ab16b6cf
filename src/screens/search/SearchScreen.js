import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet, View} from 'react-native';
import {
  EmptyState,
  Header,
  IconButton,
  Screen,
  ScreenScroll,
} from '../../components';
import {useRecentSearches} from '../../hooks/useRecentSearches';
import {useRole} from '../../hooks/useSession';
import {spacing} from '../../styles';
import FilterChips from './FilterChips';
import FilterSheet from './FilterSheet';
import RecentSearches from './RecentSearches';
import SaveSearchSheet from './SaveSearchSheet';
import SearchField from './SearchField';
import {
  buildSearchParams,
  DEFAULT_FILTERS,
  EMPTY_FILTERS,
  getLastingFilters,
  MAX_QUERY_LENGTH,
} from './searchFilters';
import SearchResults from './SearchResults';
import SearchTips from './SearchTips';
import {useActiveFilters} from './useFilterLabels';

export default function SearchScreen({navigation}) {
  const {t} = useTranslation('search');
  const {canEdit} = useRole();
  const {recentSearches, addRecentSearch, clearRecentSearches} =
    useRecentSearches();
  const [text, setText] = useState('');
  // Changing the key restarts the field from `text`.
  const [fieldKey, setFieldKey] = useState(0);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [order, setOrder] = useState('newest');
  const [openFilterName, setOpenFilterName] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const activeFilters = useActiveFilters(filters);
  const hasLastingFilter =
    useActiveFilters(getLastingFilters(filters)).length > 0;
  const canSave = canEdit && (text !== '' || hasLastingFilter);

  const changeFilters = changes =>
    setFilters(current => ({...current, ...changes}));

  function submitText(submittedText) {
    setText(submittedText);
    if (submittedText && submittedText.length <= MAX_QUERY_LENGTH) {
      addRecentSearch(submittedText);
    }
  }

  function applySuggestion(suggestedText) {
    submitText(suggestedText);
    setFieldKey(key => key + 1);
  }

  const openNotice = useCallback(
    noticeId => {
      if (text) {
        addRecentSearch(text);
      }
      Keyboard.dismiss();
      navigation.navigate('NoticeDetail', {noticeId});
    },
    [addRecentSearch, navigation, text],
  );

  const tips = <SearchTips onSelect={applySuggestion} />;
  const suggestions =
    recentSearches.length > 0 ? (
      <RecentSearches
        texts={recentSearches}
        onSelect={applySuggestion}
        onClear={clearRecentSearches}
      />
    ) : (
      tips
    );

  return (
    <Screen>
      <Header style={styles.header}>
        <View style={styles.fieldRow}>
          <SearchField
            key={fieldKey}
            initialText={text}
            onChange={setText}
            onSubmit={submitText}
            style={styles.field}
          />
          <IconButton
            variant="headerTile"
            icon="options-outline"
            label={t('filters.all')}
            onPress={() => setOpenFilterName('all')}
          />
        </View>
        <FilterChips
          activeFilters={activeFilters}
          onChange={changeFilters}
          onOpenSheet={setOpenFilterName}
        />
      </Header>
      {text.length > MAX_QUERY_LENGTH ? (
        <ScreenScroll>
          <EmptyState
            illustration="search"
            title={t('tooLong')}
            message={t('errors.query_too_long')}
          />
        </ScreenScroll>
      ) : (
        <SearchResults
          params={buildSearchParams(text, filters)}
          order={order}
          header={!text && !hasLastingFilter && suggestions}
          tips={tips}
          onOrderChange={setOrder}
          onOpenNotice={openNotice}
          onSave={canSave ? () => setIsSaving(true) : undefined}
          onClearFilters={
            activeFilters.length > 0
              ? () => setFilters(EMPTY_FILTERS)
              : undefined
          }
        />
      )}
      {openFilterName && (
        <FilterSheet
          name={openFilterName}
          filters={filters}
          onApply={changeFilters}
          onClose={() => setOpenFilterName(null)}
        />
      )}
      {isSaving && (
        <SaveSearchSheet
          text={text}
          filters={filters}
          onClose={() => setIsSaving(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {gap: spacing.md},
  fieldRow: {flexDirection: 'row', gap: spacing.sm},
  field: {flex: 1},
});
