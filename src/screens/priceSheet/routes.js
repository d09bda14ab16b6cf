import AddItemsScreen from './AddItemsScreen';
import AdjustedLotScreen from './AdjustedLotScreen';
import FileScreen from './file/FileScreen';
import LineScreen from './LineScreen';
import ResultsScreen from './ResultsScreen';
import SessionScreen from './SessionScreen';

export default [
  {name: 'PriceSheetLine', component: LineScreen},
  {name: 'PriceSheetAddItems', component: AddItemsScreen},
  {name: 'PriceSheetFile', component: FileScreen},
  {name: 'BidSession', component: SessionScreen},
  {name: 'AdjustedLot', component: AdjustedLotScreen},
  {name: 'ItemResults', component: ResultsScreen},
];
