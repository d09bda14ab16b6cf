import AlertsScreen from './AlertsScreen';

export default [{name: 'Alerts', component: AlertsScreen}];
