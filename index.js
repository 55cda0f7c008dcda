import './src/services/native/polyfills';
import {AppRegistry} from 'react-native';
import {name as appName, serverUrl} from './app.json';
import {App} from './src/App';
import {scheduleInboxChecks} from './src/features/notifications/scheduleInboxChecks';
import {createNativeServices} from './src/services/native';
import {backgroundFetch} from './src/services/native/backgroundFetch';

const services = createNativeServices(serverUrl);
scheduleInboxChecks(backgroundFetch, services);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
