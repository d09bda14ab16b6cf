import ShortlistScreen from './ShortlistScreen';

export default [{name: 'Shortlist', component: ShortlistScreen}];
