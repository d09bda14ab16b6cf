import SubscriptionScreen from './SubscriptionScreen';

export default [{name: 'Subscription', component: SubscriptionScreen}];
