import {AppRegistry} from 'react-native';

import App from '../App';
import {name as appName} from '../app.json';
import {createNativeServices} from '../src/services/nativeServices';
import {DEV_API_URL} from './apiUrl';
import {createDeviceStore} from './fakes/deviceStore';
import {createFakeBilling} from './fakes/fakeBilling';
import {createFakePush} from './fakes/fakePush';

const device = createDeviceStore();
const services = {
  ...createNativeServices({apiUrl: DEV_API_URL}),
  push: createFakePush(device),
  billing: createFakeBilling(device),
};

function Root() {
  return <App services={services} />;
}

AppRegistry.registerComponent(appName, () => Root);
