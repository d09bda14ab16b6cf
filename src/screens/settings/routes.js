import AccountScreen from './AccountScreen';
import SettingsScreen from './SettingsScreen';

export default [
  {name: 'Settings', component: SettingsScreen},
  {name: 'Account', component: AccountScreen},
];
