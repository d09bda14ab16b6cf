import AgendaScreen from './AgendaScreen';

export default [{name: 'Agenda', component: AgendaScreen}];
