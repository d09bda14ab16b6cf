import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ActionBar,
  Button,
  Card,
  EmptyState,
  Figure,
  FigureGrid,
  Header,
  ListCard,
  OfflineBanner,
  OptionRow,
  QueryView,
  Screen,
  ScreenScroll,
  SectionTitle,
  SwitchRow,
  Text,
  TextLink,
} from '../../components';
import {useCloseScreen} from '../../hooks/useCloseScreen';
import {
  useAcceptPastAwardsOffer,
  usePastAwardsOffer,
} from '../../hooks/useMarket';
import {useOrganization} from '../../hooks/useSession';
import {openTab} from '../../navigation/openRoute';
import {showErrorToast, showToast} from '../../stores/toastStore';
import {spacing} from '../../styles';
import {formatCompactMoney} from '../../utils/money';
import {formatCount} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {formatCountOf} from './marketText';

function ProductChoice({products, declinedKeys, onChange}) {
  const {t} = useTranslation('market');
  const isAllSelected = declinedKeys.length === 0;
  const toggleKey = key =>
    onChange(
      declinedKeys.includes(key)
        ? declinedKeys.filter(other => other !== key)
        : [...declinedKeys, key],
    );
  return (
    <>
      <SectionTitle
        title={t('offer.catalog')}
        trailing={
          <TextLink
            label={t(isAllSelected ? 'offer.selectNone' : 'offer.selectAll')}
            onPress={() =>
              onChange(isAllSelected ? products.map(({key}) => key) : [])
            }
          />
        }
        style={styles.catalogTitle}
      />
      <Card style={styles.products}>
        {products.map(product => (
          <OptionRow
            key={product.key}
            role="checkbox"
            option={{
              label: product.name,
              description: joinParts(
                formatCountOf('wins', product.award_count),
                product.unit,
                product.brand,
              ),
            }}
            isChecked={!declinedKeys.includes(product.key)}
            onPress={() => toggleKey(product.key)}
          />
        ))}
      </Card>
    </>
  );
}

function describeResult(
  {new_item_count: count, is_rule_created: isRuleCreated},
  t,
) {
  return [
    isRuleCreated && t('offer.ruleCreated'),
    count > 0 && t('offer.itemsAdded', {count}),
  ]
    .filter(Boolean)
    .join(' ');
}

function OfferForm({offer}) {
  const {t} = useTranslation('market');
  const navigation = useNavigation();
  const closeScreen = useCloseScreen();
  const acceptance = useAcceptPastAwardsOffer();
  const [declinedKeys, setDeclinedKeys] = useState([]);
  const [isRuleSelected, setIsRuleSelected] = useState(true);
  const {rule, products} = offer;
  const request = {
    product_keys: products
      .map(({key}) => key)
      .filter(key => !declinedKeys.includes(key)),
    creates_rule: Boolean(rule) && isRuleSelected,
  };

  function finishOffer(result) {
    showToast({message: describeResult(result, t) || t('offer.unchanged')});
    if (request.creates_rule) {
      openTab(navigation, 'Feed');
    } else {
      closeScreen();
    }
  }

  function acceptOffer() {
    acceptance.mutate(request, {
      onSuccess: finishOffer,
      onError: error => showErrorToast(error, 'market'),
    });
  }

  return (
    <>
      <ScreenScroll>
        <Card isPadded={false}>
          <FigureGrid>
            <Figure
              label={t('supplier.figures.purchases')}
              value={formatCount(offer.purchase_count)}
            />
            <Figure
              label={t('supplier.figures.value')}
              value={formatCompactMoney(offer.total_value)}
            />
          </FigureGrid>
        </Card>
        <Text color="textSecondary">{t('offer.message')}</Text>
        {rule && (
          <ListCard>
            <SwitchRow
              title={t('offer.rule')}
              subtitle={joinParts(
                rule.trade_names.join('; '),
                rule.ufs.join(', '),
              )}
              value={isRuleSelected}
              onChange={setIsRuleSelected}
            />
          </ListCard>
        )}
        {products.length > 0 && (
          <ProductChoice
            products={products}
            declinedKeys={declinedKeys}
            onChange={setDeclinedKeys}
          />
        )}
      </ScreenScroll>
      <ActionBar>
        <Button
          isExpanded
          label={t('offer.accept')}
          isBusy={acceptance.isPending || acceptance.isSuccess}
          disabled={!request.creates_rule && request.product_keys.length === 0}
          onPress={acceptOffer}
        />
      </ActionBar>
    </>
  );
}

export default function PastAwardsOfferScreen() {
  const {t} = useTranslation('market');
  const query = usePastAwardsOffer();
  return (
    <Screen>
      <Header
        hasBack
        title={t('offer.title')}
        eyebrow={useOrganization()?.legal_name}
      />
      <OfflineBanner />
      <QueryView
        query={query}
        isEmpty={offer => !offer.is_available}
        empty={
          <EmptyState
            illustration="catalog"
            title={t('offer.empty.title')}
            message={t('offer.empty.message')}
          />
        }>
        {offer => <OfferForm offer={offer} />}
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The negative margin offsets the invisible part of the link's touch target.
  catalogTitle: {marginBottom: -spacing.sm},
  products: {paddingVertical: spacing.sm},
});
