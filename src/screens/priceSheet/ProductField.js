import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  Button,
  OptionRow,
  QueryView,
  SearchInput,
  SelectInput,
  Sheet,
  Text,
} from '../../components';
import {useCatalogItems} from '../../hooks/useCatalog';
import {useDebouncedValue} from '../../hooks/useDebouncedValue';
import {useDisclosure} from '../../hooks/useDisclosure';
import {useIsOnline} from '../../hooks/useIsOnline';
import {formatUnitPrice} from '../../utils/money';
import {foldText, joinParts} from '../../utils/text';
import {buildLinesChange} from './sheetChanges';
import {MAX_QUERY_LENGTH} from './sheetRows';

function describeProduct({cost, unit, brand}) {
  return joinParts(cost && formatUnitPrice(cost), unit, brand);
}

/** The cost of a box is not the cost of a piece. An unstated unit fits any. */
function isSameUnit(first, second) {
  return !first || !second || foldText(first) === foldText(second);
}

/** The preview has the catalog's values. The server adds those of the product's last bid. */
function buildProductChange(line, product) {
  const preview = {catalog_item_name: product?.name ?? null};
  if (product?.brand && !line.brand) {
    preview.brand = product.brand;
  }
  if (product?.cost && !line.unit_cost && isSameUnit(product.unit, line.unit)) {
    preview.unit_cost = product.cost;
  }
  return {
    ...buildLinesChange([line], () => ({catalog_item_id: product?.id ?? null})),
    previews: {[line.item_number]: preview},
  };
}

function ProductList({selectedId, onSelect}) {
  const {t} = useTranslation('priceSheet');
  const isOnline = useIsOnline();
  const [text, setText] = useState('');
  const q = useDebouncedValue(text.trim());
  const query = useCatalogItems(isOnline ? q : '');
  const products = isOnline
    ? query.items
    : query.items.filter(({name}) => foldText(name).includes(foldText(q)));
  return (
    <>
      <SearchInput
        value={text}
        placeholder={t('product.search')}
        maxLength={MAX_QUERY_LENGTH}
        onChangeText={setText}
      />
      <QueryView
        query={query}
        isEmpty={() => products.length === 0}
        empty={
          <Text color="textSecondary">
            {t(q ? 'product.noResults' : 'product.emptyCatalog')}
          </Text>
        }>
        {() => (
          <View>
            {products.map(product => (
              <OptionRow
                key={product.id}
                role="radio"
                option={{
                  label: product.name,
                  description: describeProduct(product),
                }}
                isChecked={product.id === selectedId}
                onPress={() => onSelect(product)}
              />
            ))}
          </View>
        )}
      </QueryView>
      {isOnline && query.hasNextPage && (
        <Button
          variant="text"
          label={t('common:actions.loadMore')}
          isBusy={query.isFetchingNextPage}
          onPress={() => query.fetchNextPage()}
        />
      )}
    </>
  );
}

/** Chooses the line's catalog product. `onChange` gets the `SheetChange`. */
export default function ProductField({line, disabled, onChange}) {
  const {t} = useTranslation('priceSheet');
  const picker = useDisclosure();
  const [chosenProduct, setChosenProduct] = useState(null);
  // Also stores the catalog on the phone, before the picker is opened offline.
  const {items} = useCatalogItems('');
  const product = [chosenProduct, ...items].find(
    other => other && other.id === line.catalog_item_id,
  );
  const hasCostInOtherUnit =
    product?.cost && !line.unit_cost && !isSameUnit(product.unit, line.unit);

  function selectProduct(nextProduct) {
    picker.close();
    setChosenProduct(nextProduct);
    onChange(buildProductChange(line, nextProduct));
  }

  return (
    <>
      <SelectInput
        label={t('product.label')}
        valueLabel={line.catalog_item_name}
        placeholder={disabled ? t('common:notInformed') : undefined}
        hint={
          hasCostInOtherUnit &&
          t('product.otherUnit', {
            cost: formatUnitPrice(product.cost),
            unit: product.unit,
          })
        }
        disabled={disabled}
        onPress={picker.open}
        onClear={() => selectProduct(null)}
      />
      <Sheet
        isOpen={picker.isOpen}
        title={t('product.label')}
        onClose={picker.close}>
        <ProductList
          selectedId={line.catalog_item_id}
          onSelect={selectProduct}
        />
      </Sheet>
    </>
  );
}
