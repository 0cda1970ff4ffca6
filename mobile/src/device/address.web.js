export const SERVER_URL = window.location.origin;
export const APP_URL = `${SERVER_URL}/app`;
