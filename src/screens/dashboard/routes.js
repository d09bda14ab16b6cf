import DashboardFigureScreen from './DashboardFigureScreen';
import DashboardReportScreen from './DashboardReportScreen';
import DashboardScreen from './DashboardScreen';

export default [
  {name: 'Dashboard', component: DashboardScreen},
  {name: 'DashboardFigure', component: DashboardFigureScreen},
  {name: 'DashboardReport', component: DashboardReportScreen},
];
