import ItemPriceScreen from './ItemPriceScreen';
import PriceSearchScreen from './PriceSearchScreen';

export default [
  {name: 'ItemPrice', component: ItemPriceScreen},
  {name: 'PriceSearch', component: PriceSearchScreen},
];
