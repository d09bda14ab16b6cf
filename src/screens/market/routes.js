import ExpiringScreen from './ExpiringScreen';
import {BuyerScreen, SupplierScreen} from './PartyScreen';
import PartySearchScreen from './PartySearchScreen';
import PastAwardsOfferScreen from './PastAwardsOfferScreen';

export default [
  {name: 'Supplier', component: SupplierScreen},
  {name: 'Buyer', component: BuyerScreen},
  {name: 'PartySearch', component: PartySearchScreen},
  {name: 'Expiring', component: ExpiringScreen},
  {name: 'PastAwardsOffer', component: PastAwardsOfferScreen},
];
