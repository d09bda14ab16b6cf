import OpportunityDetailScreen from './detail/OpportunityDetailScreen';
import EditManualCardScreen from './manual/EditManualCardScreen';
import NewManualCardScreen from './manual/NewManualCardScreen';
import UnsentChangesScreen from './UnsentChangesScreen';

export default [
  {name: 'OpportunityDetail', component: OpportunityDetailScreen},
  {name: 'NewManualCard', component: NewManualCardScreen},
  {name: 'EditManualCard', component: EditManualCardScreen},
  {name: 'UnsentChanges', component: UnsentChangesScreen},
];
