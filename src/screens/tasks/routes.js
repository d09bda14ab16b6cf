import TaskFormScreen from './TaskFormScreen';

export default [{name: 'TaskForm', component: TaskFormScreen}];
