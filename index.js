import './src/services/native/polyfills';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {RELEASE_SERVER_URL} from './src/config';
import {createNativeServices} from './src/services/native';

const services = createNativeServices(RELEASE_SERVER_URL);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
