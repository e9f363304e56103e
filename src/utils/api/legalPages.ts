import { config } from './config';

export const TERMS_URL = `${config.serverUrl}/terms`;
export const PRIVACY_URL = `${config.serverUrl}/privacy`;
