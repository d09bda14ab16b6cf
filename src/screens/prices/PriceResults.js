import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Chip,
  ChipRow,
  EmptyState,
  OfflineBanner,
  QueryView,
  ScreenScroll,
  SectionTitle,
  Text,
} from '../../components';
import {usePriceSearch} from '../../hooks/usePrices';
import {spacing} from '../../styles';
import {formatCount} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import AwardList from './AwardList';
import CoverageNote from './CoverageNote';
import PriceChartCard from './PriceChartCard';
import PriceSkeleton from './PriceSkeleton';
import PriceSummaryCard from './PriceSummaryCard';

function UnitChips({summary, onSelect}) {
  const {t} = useTranslation('prices');
  return (
    <ChipRow role="radiogroup" aria-label={t('search.units')}>
      {summary.units.map(({unit, award_count: count}) => (
        <Chip
          key={unit}
          role="radio"
          aria-checked={unit === summary.unit}
          label={joinParts(unit || t('search.unknownUnit'), formatCount(count))}
          isSelected={unit === summary.unit}
          onPress={() => onSelect(unit)}
        />
      ))}
    </ChipRow>
  );
}

function NoResults({onClearFilters}) {
  const {t} = useTranslation('prices');
  return (
    <ScreenScroll>
      <EmptyState
        illustration="search"
        title={t('search.empty.title')}
        message={t(
          onClearFilters ? 'search.empty.filtered' : 'search.empty.message',
        )}
        actionLabel={t('search.empty.clearFilters')}
        onAction={onClearFilters}
      />
      <CoverageNote />
    </ScreenScroll>
  );
}

/** Give it a new `key` with each new `params`, which resets the unit and the scroll position. */
export default function PriceResults({params, onClearFilters}) {
  const {t} = useTranslation('prices');
  const [unit, setUnit] = useState(null);
  const {summaryQuery, awardsQuery} = usePriceSearch({...params, unit});
  return (
    <>
      <OfflineBanner query={summaryQuery} />
      <QueryView
        query={summaryQuery}
        skeleton={<PriceSkeleton />}
        isEmpty={summary => summary.award_count === 0}
        empty={<NoResults onClearFilters={onClearFilters} />}>
        {summary => (
          <AwardList
            query={awardsQuery}
            keyboardDismissMode="on-drag"
            onRefresh={() =>
              Promise.all([summaryQuery.refetch(), awardsQuery.refetch()])
            }
            header={
              <>
                {Boolean(summary.corrected_query) && (
                  <Text variant="label" color="textSecondary">
                    {t('search.corrected', {text: summary.corrected_query})}
                  </Text>
                )}
                {summary.units.length > 1 && (
                  <UnitChips summary={summary} onSelect={setUnit} />
                )}
                <PriceSummaryCard summary={summary} />
                <PriceChartCard series={summary.series} />
                <CoverageNote />
                <SectionTitle
                  title={t('search.listTitle')}
                  style={styles.listTitle}
                />
              </>
            }
          />
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({listTitle: {marginTop: spacing.sm}});
