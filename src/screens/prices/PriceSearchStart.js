import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  Chip,
  ChipRow,
  EmptyState,
  OfflineBanner,
  ScreenScroll,
} from '../../components';
import {useCatalogItems} from '../../hooks/useCatalog';
import CoverageNote from './CoverageNote';

const MAX_SUGGESTION_COUNT = 4;

/** Suggests the organization's own products, or examples while its catalog is empty. */
export default function PriceSearchStart({onSelect}) {
  const {t} = useTranslation('prices');
  const catalog = useCatalogItems('');
  const productNames = [...new Set(catalog.items.map(({name}) => name))];
  const suggestions =
    productNames.length > 0 || catalog.isLoading
      ? productNames.slice(0, MAX_SUGGESTION_COUNT)
      : t('search.examples', {returnObjects: true});
  return (
    <>
      <OfflineBanner />
      <ScreenScroll keyboardDismissMode="on-drag">
        <EmptyState
          illustration="prices"
          title={t('search.start.title')}
          message={t('search.start.message')}
          style={styles.start}>
          <ChipRow isWrapped style={styles.suggestions}>
            {suggestions.map(text => (
              <Chip
                key={text}
                icon="search"
                label={text}
                onPress={() => onSelect(text)}
              />
            ))}
          </ChipRow>
        </EmptyState>
        <CoverageNote />
      </ScreenScroll>
    </>
  );
}

const styles = StyleSheet.create({
  start: {padding: 0},
  suggestions: {maxWidth: '100%', justifyContent: 'center'},
});
