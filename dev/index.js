import '../src/services/native/polyfills';
import {AppRegistry} from 'react-native';
import {name as appName} from '../app.json';
import {App} from '../src/App';
import {scheduleInboxChecks} from '../src/features/notifications/scheduleInboxChecks';
import {createNativeServices} from '../src/services/native';
import {backgroundFetch} from '../src/services/native/backgroundFetch';
import {addTestLoginsToDevMenu} from './devMenu';
import {getDevServerUrl} from './devServerUrl';

const services = createNativeServices(getDevServerUrl());
scheduleInboxChecks(backgroundFetch, services);
addTestLoginsToDevMenu(services);

AppRegistry.registerComponent(appName, () => () => <App services={services} />);
