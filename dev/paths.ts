import path from 'node:path';

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const CACHE_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache');
export const PACKAGES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
