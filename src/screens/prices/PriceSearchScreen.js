import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Keyboard} from 'react-native';
import {Header, PremiumGate, Screen, SearchInput} from '../../components';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useEntitlement} from '../../hooks/useEntitlement';
import PriceFilterChips, {
  buildFilterParams,
  DEFAULT_PRICE_FILTERS,
  EMPTY_PRICE_FILTERS,
} from './PriceFilterChips';
import PriceResults from './PriceResults';
import PriceSearchStart from './PriceSearchStart';

const MAX_QUERY_LENGTH = 200;
const DEBOUNCE_MS = 500;

function PriceSearch({initialText, initialFilters}) {
  const {t} = useTranslation('prices');
  const {isPremium} = useEntitlement();
  const [text, setText] = useState(initialText.slice(0, MAX_QUERY_LENGTH));
  const [filters, setFilters] = useState(initialFilters);
  const q = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const params = {q, ...buildFilterParams(filters)};
  const isFiltered = filters.ufs.length > 0 || filters.monthCount !== null;

  function selectSuggestion(suggestion) {
    Keyboard.dismiss();
    setText(suggestion);
  }

  return (
    <Screen>
      <Header hasBack title={t('search.title')}>
        {isPremium && (
          <>
            <SearchInput
              isOnHeader
              value={text}
              placeholder={t('search.placeholder')}
              maxLength={MAX_QUERY_LENGTH}
              onChangeText={setText}
            />
            <PriceFilterChips filters={filters} onChange={setFilters} />
          </>
        )}
      </Header>
      <PremiumGate feature="prices">
        {q ? (
          <PriceResults
            key={JSON.stringify(params)}
            params={params}
            onClearFilters={
              isFiltered ? () => setFilters(EMPTY_PRICE_FILTERS) : undefined
            }
          />
        ) : (
          <PriceSearchStart onSelect={selectSuggestion} />
        )}
      </PremiumGate>
    </Screen>
  );
}

/** `q` starts a search, over the whole history if `isUnfiltered`. */
export default function PriceSearchScreen({route}) {
  const {q = '', isUnfiltered} = route.params ?? {};
  return (
    <PriceSearch
      key={q}
      initialText={q}
      initialFilters={
        isUnfiltered ? EMPTY_PRICE_FILTERS : DEFAULT_PRICE_FILTERS
      }
    />
  );
}
