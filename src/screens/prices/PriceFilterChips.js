import {useTranslation} from 'react-i18next';
import {Chip, ChipRow, MultiOptionSheet, OptionSheet} from '../../components';
import {useDisclosure} from '../../hooks/useDisclosure';
import {ISO_DATE_FORMAT, toBrasiliaTime} from '../../utils/dates';
import {STATE_OPTIONS} from '../../utils/states';

const MAX_NAMED_STATE_COUNT = 3;
// Null is the whole history.
const MONTH_COUNTS = [3, 6, 12, 24, null];

export const DEFAULT_PRICE_FILTERS = {ufs: [], monthCount: 12};
export const EMPTY_PRICE_FILTERS = {ufs: [], monthCount: null};

export function buildFilterParams({ufs, monthCount}) {
  return {
    uf: ufs,
    date_from:
      monthCount &&
      toBrasiliaTime().subtract(monthCount, 'months').format(ISO_DATE_FORMAT),
  };
}

function describeRegion(ufs, t) {
  if (ufs.length === 0) {
    return t('filters.allStates');
  }
  return ufs.length > MAX_NAMED_STATE_COUNT
    ? t('coverage.states', {count: ufs.length})
    : ufs.join(', ');
}

export default function PriceFilterChips({filters, onChange}) {
  const {t} = useTranslation('prices');
  const regionSheet = useDisclosure();
  const periodSheet = useDisclosure();
  const describePeriod = count =>
    count ? t('filters.months', {count}) : t('filters.allTime');
  return (
    <>
      <ChipRow>
        <Chip
          isOnHeader
          isSelected={filters.ufs.length > 0}
          label={describeRegion(filters.ufs, t)}
          trailingIcon="chevron-down"
          accessibilityHint={t('filters.region')}
          onPress={regionSheet.open}
        />
        <Chip
          isOnHeader
          isSelected={filters.monthCount !== null}
          label={describePeriod(filters.monthCount)}
          trailingIcon="chevron-down"
          accessibilityHint={t('filters.period')}
          onPress={periodSheet.open}
        />
      </ChipRow>
      <MultiOptionSheet
        isOpen={regionSheet.isOpen}
        title={t('filters.region')}
        options={STATE_OPTIONS}
        values={filters.ufs}
        onApply={ufs => onChange({...filters, ufs})}
        onClose={regionSheet.close}
      />
      <OptionSheet
        isOpen={periodSheet.isOpen}
        title={t('filters.period')}
        options={MONTH_COUNTS.map(value => ({
          value,
          label: describePeriod(value),
        }))}
        value={filters.monthCount}
        onSelect={monthCount => onChange({...filters, monthCount})}
        onClose={periodSheet.close}
      />
    </>
  );
}
