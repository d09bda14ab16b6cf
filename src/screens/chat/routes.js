import ChatScreen from './ChatScreen';

export default [{name: 'Chat', component: ChatScreen}];
