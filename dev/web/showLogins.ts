import {cache} from '../../web/services/cache';
import {tokenStore} from '../../web/services/tokenStore';
import {storeTestSession, testLogins} from '../testLogins';

async function openAppAs(email: string) {
  try {
    await storeTestSession({serverUrl: window.location.origin, tokenStore, cache}, email);
    window.location.assign('/');
  } catch (error) {
    document.getElementById('error')!.textContent = `POST /dev/sessions failed: ${error}`;
  }
}

for (const {email, description} of testLogins) {
  const button = document.createElement('button');
  button.textContent = `${email} (${description})`;
  button.addEventListener('click', () => openAppAs(email));
  document.getElementById('logins')!.append(button);
}
