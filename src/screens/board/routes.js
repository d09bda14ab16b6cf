import OpportunityDetailScreen from './detail/OpportunityDetailScreen';
import UnsentChangesScreen from './UnsentChangesScreen';

export default [
  {name: 'OpportunityDetail', component: OpportunityDetailScreen},
  {name: 'UnsentChanges', component: UnsentChangesScreen},
];
