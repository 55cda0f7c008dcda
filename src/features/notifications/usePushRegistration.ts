import {useEffect} from 'react';
import {useServices} from '../../services/ServicesProvider';
import {useRegisterPushTokenMutation} from './api';

/** Assigns the device's push token to the session. After a failure it tries on the next connection. */
export function usePushRegistration() {
  const {pushGateway, socket} = useServices();
  const [registerPushToken] = useRegisterPushTokenMutation();

  useEffect(() => {
    let hasFailed = false;

    async function registerDevice() {
      const {error} = await registerPushToken(await pushGateway.getToken());
      hasFailed = error !== undefined;
    }

    void registerDevice();
    return socket.onMessage(({type}) => {
      if (type === 'ready' && hasFailed) {
        void registerDevice();
      }
    });
  }, [pushGateway, registerPushToken, socket]);
}
