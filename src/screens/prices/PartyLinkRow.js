import {useNavigation} from '@react-navigation/native';
import {ListRow} from '../../components';
import {formatPartyName} from './priceText';

const PARTY_ROUTES = {supplier: 'Supplier', buyer: 'Buyer'};
export const PARTY_ICONS = {
  supplier: 'trophy-outline',
  buyer: 'business-outline',
};

/** Returns the handler that opens the page of `party`, which exists only with a CNPJ. */
export function createPartyOpener(navigation, kind, {cnpj, name}) {
  return cnpj
    ? () => navigation.navigate(PARTY_ROUTES[kind], {cnpj, name})
    : undefined;
}

/** A supplier or a buyer in a sheet, which `onClose` closes before the page opens. */
export default function PartyLinkRow({
  kind,
  party,
  fallbackName,
  subtitle,
  onClose,
}) {
  const openParty = createPartyOpener(useNavigation(), kind, party);
  function handlePress() {
    onClose();
    openParty();
  }
  return (
    <ListRow
      icon={PARTY_ICONS[kind]}
      title={formatPartyName(party) ?? fallbackName}
      titleLines={3}
      subtitle={subtitle}
      onPress={openParty && handlePress}
    />
  );
}
