import {Chip, ChipRow} from '../../components';
import {omitStatusFilter} from './searchFilters';
import {useActiveFilters} from './useFilterLabels';

/** The text and the filters that a saved search keeps. */
export default function SearchChips({text, filters}) {
  const activeFilters = useActiveFilters(omitStatusFilter(filters));
  return (
    <ChipRow isWrapped>
      {Boolean(text) && <Chip icon="search" label={text} />}
      {activeFilters.map(({label}) => (
        <Chip key={label} label={label} />
      ))}
    </ChipRow>
  );
}
