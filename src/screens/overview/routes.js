import OverviewScreen from './OverviewScreen';

export default [{name: 'Overview', component: OverviewScreen}];
