// The browser needs no stand-ins: Vite proxies its requests to the dev server.
import '../../web/main';

console.info(`Test logins: ${window.location.origin}/logins.html`);
