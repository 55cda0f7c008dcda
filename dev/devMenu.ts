import {Alert, DevSettings} from 'react-native';
import type {Services} from '../src/services/types';
import {storeTestSession, testLogins} from './testLogins';

export function addTestLoginsToDevMenu(services: Services) {
  for (const {email, description} of testLogins) {
    DevSettings.addMenuItem(`Sign in as ${email} (${description})`, async () => {
      try {
        await storeTestSession(services, email);
        DevSettings.reload();
      } catch (error) {
        Alert.alert(`POST ${services.serverUrl}/dev/sessions failed`, String(error));
      }
    });
  }
}
