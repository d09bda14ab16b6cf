import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {Icon, IconText, Text, Touchable} from '../../components';
import {useOrganization} from '../../hooks/useSession';
import {createStyles} from '../../styles';
import {isSameCompany} from '../../utils/cnpj';
import {formatUnitPrice} from '../../utils/money';
import {formatPercent, formatQuantity} from '../../utils/numbers';
import {joinParts} from '../../utils/text';
import {createPartyOpener} from '../prices/PartyLinkRow';
import {formatPartyName} from '../prices/priceText';

const VOID_OUTCOMES = ['deserted', 'failed'];
// A smaller discount would be shown as 0%.
const MIN_SHOWN_DISCOUNT = 0.005;

function Winner({winner, item}) {
  const {t} = useTranslation('outcome');
  const styles = useStyles();
  const party = {cnpj: winner.supplier_cnpj, name: winner.supplier_name};
  const isOwn = isSameCompany(party.cnpj, useOrganization().cnpj);
  const openSupplier = createPartyOpener(useNavigation(), 'supplier', party);
  const Container = openSupplier ? Touchable : View;
  const color = isOwn ? 'success' : 'primary';
  const details = joinParts(
    winner.discount_rate >= MIN_SHOWN_DISCOUNT &&
      t('item.discount', {percent: formatPercent(winner.discount_rate)}),
    Number(winner.quantity) !== Number(item.quantity) &&
      t('item.quantity', {quantity: formatQuantity(winner.quantity)}),
    winner.brand,
  );
  return (
    <Container
      onPress={openSupplier}
      style={[styles.winner, isOwn && styles.own]}>
      <View style={styles.row}>
        <Icon
          name={isOwn ? 'trophy' : 'trophy-outline'}
          size={16}
          color={color}
        />
        <Text variant="label" color={color} style={styles.expanded}>
          {t(isOwn ? 'titles.won' : 'item.winner')}
        </Text>
        <Text variant="heading" color={color}>
          {formatUnitPrice(winner.unit_price)}
        </Text>
      </View>
      <View style={styles.row}>
        <View style={styles.expanded}>
          {!isOwn && (
            <Text numberOfLines={2}>
              {formatPartyName(party) ?? t('naturalPerson')}
            </Text>
          )}
          {Boolean(details) && (
            <Text variant="caption" color="textSecondary">
              {details}
            </Text>
          )}
        </View>
        {openSupplier && (
          <Icon name="chevron-forward" size={16} color={color} />
        )}
      </View>
    </Container>
  );
}

/** The result of an item, at the foot of its card. An item cached by version 1.0 has none. */
export default function ItemWinners({item}) {
  const {t} = useTranslation('outcome');
  const winners = item.winners ?? [];
  if (winners.length === 0 && VOID_OUTCOMES.includes(item.outcome)) {
    return (
      <IconText icon="remove-circle-outline">
        {t(`item.${item.outcome}`)}
      </IconText>
    );
  }
  return winners.map((winner, index) => (
    <Winner key={index} winner={winner} item={item} />
  ));
}

const useStyles = createStyles(({colors, radius, spacing, touchTarget}) => ({
  winner: {
    minHeight: touchTarget,
    marginHorizontal: -spacing.sm,
    marginBottom: -spacing.xs,
    padding: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.primaryTint,
  },
  own: {backgroundColor: colors.successTint},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  expanded: {flex: 1},
}));
