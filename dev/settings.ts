export const API_PORT = 8000;

/** The localStorage keys of the browser preview. End-to-end tests write them before it loads. */
export const API_URL_STORAGE_KEY = 'marquee.preview.apiUrl';
export const CREDENTIALS_STORAGE_KEY = 'marquee.preview.credentials';
