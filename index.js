import './src/services/native/polyfills';
import {AppRegistry} from 'react-native';
import {name as appName} from './app.json';
import {App} from './src/App';
import {RELEASE_SERVER_URL} from './src/config';
import {scheduleInboxChecks} from './src/features/notifications/scheduleInboxChecks';
import {createNativeServices} from './src/services/native';
import {backgroundFetch} from './src/services/native/backgroundFetch';

const services = createNativeServices(RELEASE_SERVER_URL);
scheduleInboxChecks(backgroundFetch, services);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
