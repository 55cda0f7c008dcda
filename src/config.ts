/** The origin of the Korak server that release builds of the phone app use. It must be HTTPS. */
export const RELEASE_SERVER_URL = 'https://korak.example.com';
