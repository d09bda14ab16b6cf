import {keepPreviousData, useQuery} from '@tanstack/react-query';
import {REFERENCE_KEY} from '../api/queryKeys';
import {fetchCnaes, fetchMunicipalities} from '../api/referenceApi';
import {fetchRuleSuggestions} from '../api/rulesApi';
import {fetchBuyers} from '../api/searchApi';
import {useDebouncedValue} from './useDebouncedValue';

// Suppliers type what they sell, such as "notebook", which no official name contains.
async function searchCnaes(text, signal) {
  const [suggestions, namedCnaes] = await Promise.all([
    fetchRuleSuggestions({keywords: [text]}, signal).catch(() => ({cnaes: []})),
    fetchCnaes(text, signal),
  ]);
  const cnaes = [...suggestions.cnaes, ...namedCnaes];
  return [...new Map(cnaes.map(cnae => [cnae.code, cnae])).values()];
}

function useLookup(tableName, searchTable, text) {
  const debouncedText = useDebouncedValue(text.trim());
  return useQuery({
    queryKey: [...REFERENCE_KEY, tableName, debouncedText],
    queryFn: ({signal}) => searchTable(debouncedText, signal),
    placeholderData: keepPreviousData,
    enabled: debouncedText !== '',
  });
}

export function useCnaeSearch(text) {
  return useLookup('cnaes', searchCnaes, text);
}

export function useMunicipalitySearch(text) {
  return useLookup('municipalities', fetchMunicipalities, text);
}

export function useBuyerSearch(text) {
  return useLookup('buyers', fetchBuyers, text);
}
