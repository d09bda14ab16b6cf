import DashboardFigureScreen from './DashboardFigureScreen';
import DashboardScreen from './DashboardScreen';

export default [
  {name: 'Dashboard', component: DashboardScreen},
  {name: 'DashboardFigure', component: DashboardFigureScreen},
];
