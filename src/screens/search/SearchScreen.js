import {useCallback, useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard, StyleSheet} from 'react-native';
import {
  Banner,
  EmptyState,
  Header,
  IconButton,
  Screen,
  ScreenScroll,
} from '../../components';
import {useRecentSearches} from '../../hooks/useRecentSearches';
import {useRole} from '../../hooks/useSession';
import {spacing} from '../../styles';
import ShortlistBar from '../shortlist/ShortlistBar';
import FilterChips from './FilterChips';
import FilterSheet from './FilterSheet';
import RecentSearches from './RecentSearches';
import SaveSearchSheet, {getSaveMode} from './SaveSearchSheet';
import SearchField from './SearchField';
import {
  buildQuery,
  buildSearchParams,
  DEFAULT_FILTERS,
  EMPTY_FILTERS,
  omitStatusFilter,
  MAX_QUERY_LENGTH,
} from './searchFilters';
import SearchResults from './SearchResults';
import SearchTips from './SearchTips';
import {useActiveFilters} from './useFilterLabels';

/** `route.params.search` opens `{query, filters}`, and with `rule` edits that saved search. */
export default function SearchScreen({navigation, route}) {
  const {t} = useTranslation('search');
  const {canEdit} = useRole();
  const {recentSearches, addRecentSearch, clearRecentSearches} =
    useRecentSearches();
  const [query, setQuery] = useState(buildQuery(''));
  const text = query.q;
  // Changing the key restarts the field from `text`.
  const [fieldKey, setFieldKey] = useState(0);
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [chosenOrder, setChosenOrder] = useState('relevance');
  // Without text, every notice is equally relevant.
  const order = chosenOrder === 'relevance' && !text ? 'newest' : chosenOrder;
  const [editedRule, setEditedRule] = useState(null);
  const [openFilterName, setOpenFilterName] = useState(null);
  const [isSaving, setIsSaving] = useState(false);
  const activeFilters = useActiveFilters(filters);
  const hasSavableFilter =
    useActiveFilters(omitStatusFilter(filters)).length > 0;
  const canSave = canEdit && (text !== '' || hasSavableFilter);

  const openedSearch = route.params?.search;
  useEffect(() => {
    if (openedSearch) {
      setQuery(openedSearch.query);
      setFilters(openedSearch.filters);
      setEditedRule(openedSearch.rule);
      setFieldKey(key => key + 1);
    }
  }, [openedSearch]);

  const setText = useCallback(
    newText =>
      setQuery(current =>
        current.q === newText ? current : buildQuery(newText),
      ),
    [],
  );
  const changeQuery = changes =>
    setQuery(current => ({...current, ...changes}));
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
        <SearchField
          key={fieldKey}
          initialText={text}
          action={
            <IconButton
              variant="headerTile"
              icon="options-outline"
              label={t('filters.all')}
              onPress={() => setOpenFilterName('all')}
            />
          }
          onChange={setText}
          onSubmit={submitText}>
          <FilterChips
            activeFilters={activeFilters}
            onChange={changeFilters}
            onOpenSheet={setOpenFilterName}
          />
        </SearchField>
      </Header>
      {editedRule && (
        <Banner
          isStrip
          icon="create-outline"
          message={t('save.editing', {name: editedRule.name})}
          actionLabel={t('common:actions.cancel')}
          onAction={() => setEditedRule(null)}
        />
      )}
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
          params={buildSearchParams(query, filters)}
          order={order}
          header={!text && !hasSavableFilter && suggestions}
          tips={tips}
          saveAction={
            canSave && {
              mode: getSaveMode(text, filters, editedRule),
              onPress: () => setIsSaving(true),
            }
          }
          onOrderChange={setChosenOrder}
          onQueryChange={changeQuery}
          onOpenNotice={openNotice}
          onClearFilters={
            activeFilters.length > 0
              ? () => setFilters(EMPTY_FILTERS)
              : undefined
          }
        />
      )}
      <ShortlistBar />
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
          query={query}
          filters={filters}
          rule={editedRule}
          onSaved={() => setEditedRule(null)}
          onClose={() => setIsSaving(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({header: {gap: spacing.md}});
