import axios from 'axios';
import type {Services} from '../src/services/types';
import {clearSession} from '../src/state/sessionStorage';

/** Accounts of the dev server's seed data. */
export const testLogins = [
  {email: 'ana@example.org', description: 'dancer'},
  {email: 'nika@example.org', description: 'school admin and teacher'},
  {email: 'tilen@example.org', description: 'teacher'},
];

/** Replaces the stored session with one for `email`. The app reads it when it next starts. */
export async function storeTestSession(
  services: Pick<Services, 'serverUrl' | 'tokenStore' | 'cache'>,
  email: string,
) {
  const {data} = await axios.post<{token: string}>(`${services.serverUrl}/dev/sessions`, {email});
  await clearSession(services);
  await services.tokenStore.setToken(data.token);
}
