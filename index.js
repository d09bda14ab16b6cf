import {AppRegistry} from 'react-native';

import App from './App';
import {name as appName} from './app.json';
import {createNativeServices} from './src/services/nativeServices';

const services = createNativeServices({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
});

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
