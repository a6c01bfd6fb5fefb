// Values that the page, its server and the end-to-end tests share.

export const API_PATH = '/api';
export const INBOX_PATH = '/inbox';
export const OCR_PATHS = {
  worker: '/ocr/worker',
  core: '/ocr/core',
  language: '/ocr/language',
};

export const AIRPLANE_MODE_COOKIE = 'airplaneMode';
export const DEVICE_SETTINGS_KEY = 'deviceSettings';

/** The query parameter that holds the link of a cold start. */
export const LINK_PARAMETER = 'link';
