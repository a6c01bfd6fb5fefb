import type { AppConfig } from '../adapters';

// babel.config.js inlines the variable, and requires an HTTPS value in a release build.
declare const process: { env: { HOUSELIGHTS_API_URL?: string } };

const DEVELOPMENT_API_URL = 'http://localhost:3000';

const apiUrl = process.env.HOUSELIGHTS_API_URL || DEVELOPMENT_API_URL;

export const config: AppConfig = { apiUrl: apiUrl.replace(/\/+$/, '') };
