import {test as base, expect} from './support/fixtures';
import {startProductionServer} from './support/productionServer';
import {runRegistrationFlow} from './support/registrationFlow';
import {startSmtpServer} from './support/smtpServer';

const test = base.extend({
  smtpServer: async ({}, provide) => {
    const smtpServer = await startSmtpServer();
    await provide(smtpServer);
    await smtpServer.stop();
  },

  server: async ({smtpServer, temporaryDirectory}, provide) => {
    const server = await startProductionServer(temporaryDirectory, {
      KORAK_SMTP_PORT: smtpServer.port,
    });
    await provide(server);
    await server.stop();
  },
});

// The production binary has no adjustable clock.
test.use({browserStartTime: null});

test('the built product runs the registration flow outside the checkout', async ({
  openApp,
  smtpServer,
}) => {
  await runRegistrationFlow({openApp, readCode: smtpServer.readCode});
});

test('the built product has no test login', async ({request, serverUrl}) => {
  const response = await request.post(`${serverUrl}/dev/sessions`, {
    data: {email: 'ana@example.org'},
  });

  expect(response.status()).toBe(404);
});

test('a missing setting stops the server and is named', async ({temporaryDirectory}) => {
  const startup = startProductionServer(temporaryDirectory, {KORAK_SMTP_HOST: undefined});

  await expect(startup).rejects.toThrow(/code 1:.*KORAK_SMTP_HOST is required/s);
});

test('an invalid setting stops the server and is named', async ({temporaryDirectory}) => {
  const startup = startProductionServer(temporaryDirectory, {KORAK_SMTP_PORT: 'smtp'});

  await expect(startup).rejects.toThrow(/code 1:.*KORAK_SMTP_PORT "smtp" is not a port/s);
});
