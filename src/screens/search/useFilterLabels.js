import {useTranslation} from 'react-i18next';
import {useSearchFilterOptions} from '../../hooks/useSearch';
import {formatDay} from '../../utils/dates';
import {formatWholeMoney} from '../../utils/money';
import {STATE_OPTIONS} from '../../utils/states';
import {formatDistance} from '../rules/DistanceInput';
import {formatMunicipality} from '../rules/ruleValues';
import {formatBuyer, SWITCH_FILTER_NAMES} from './searchFilters';

const STATUSES = [
  'open',
  'challenged',
  'suspended',
  'closed',
  'awarded',
  'revoked',
];
const RANGE_FILTERS = [
  {
    name: 'value',
    startKey: 'min_value',
    endKey: 'max_value',
    format: formatWholeMoney,
  },
  {
    name: 'deadline',
    startKey: 'deadline_from',
    endKey: 'deadline_to',
    format: formatDay,
  },
];

/** Returns the `{value, label}` options of each filter that is a list. */
export function useListFilterOptions() {
  const {t} = useTranslation('search');
  const {modalities = [], portals = []} = useSearchFilterOptions().data ?? {};
  return {
    uf: STATE_OPTIONS,
    status: STATUSES.map(value => ({value, label: t(`statuses.${value}`)})),
    modality: modalities.map(({code, label}) => ({value: code, label})),
    portal: portals.map(name => ({value: name, label: name})),
  };
}

/**
 * @returns {{name: string, label: string, removal: object}[]} An entry for each
 *   active value. Merging `removal` into the filters removes that value.
 */
export function useActiveFilters(filters) {
  const {t} = useTranslation('search');

  const listEntries = Object.entries(useListFilterOptions()).flatMap(
    ([name, options]) =>
      options
        .filter(({value}) => filters[name].includes(value))
        .map(({value, label}) => ({
          name,
          label: name === 'uf' ? value : label,
          removal: {[name]: filters[name].filter(other => other !== value)},
        })),
  );

  const {buyer, municipalities, distance} = filters;
  const buyerEntries = [
    buyer && {name: 'buyer', label: formatBuyer(buyer), removal: {buyer: null}},
    ...municipalities.map(municipality => ({
      name: 'municipalities',
      label: formatMunicipality(municipality),
      removal: {
        municipalities: municipalities.filter(other => other !== municipality),
      },
    })),
    distance && {
      name: 'distance',
      label: formatDistance(distance, t),
      removal: {distance: null},
    },
  ].filter(Boolean);

  const rangeEntries = RANGE_FILTERS.flatMap(
    ({name, startKey, endKey, format}) => {
      const start = filters[startKey] && format(filters[startKey]);
      const end = filters[endKey] && format(filters[endKey]);
      const bounds = [start && 'from', end && 'to'].filter(Boolean).join('_');
      const removal = {[startKey]: null, [endKey]: null};
      return bounds
        ? [{name, label: t(`ranges.${name}.${bounds}`, {start, end}), removal}]
        : [];
    },
  );

  const switchEntries = SWITCH_FILTER_NAMES.filter(name => filters[name]).map(
    name => ({
      name,
      label: t(`filters.${name}`),
      removal: {[name]: false},
    }),
  );

  return [...buyerEntries, ...listEntries, ...rangeEntries, ...switchEntries];
}
