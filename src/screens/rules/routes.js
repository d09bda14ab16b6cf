import RuleFormScreen from './RuleFormScreen';
import RulesScreen from './RulesScreen';

export default [
  {name: 'Rules', component: RulesScreen},
  {name: 'RuleForm', component: RuleFormScreen},
];
