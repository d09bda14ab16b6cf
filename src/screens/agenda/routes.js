import AgendaScreen from './AgendaScreen';
import CalendarSubscriptionScreen from './CalendarSubscriptionScreen';

export default [
  {name: 'Agenda', component: AgendaScreen},
  {name: 'CalendarSubscription', component: CalendarSubscriptionScreen},
];
