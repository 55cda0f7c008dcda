import '../src/services/native/polyfills';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from '../src/App';
import {createNativeServices} from '../src/services/native';
import {addTestLoginsToDevMenu} from './devMenu';
import {getDevServerUrl} from './devServerUrl';

const services = createNativeServices(getDevServerUrl());
addTestLoginsToDevMenu(services);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
