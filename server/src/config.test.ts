import { expect, it } from 'vitest';
import { parseConfig } from './config.ts';

const requiredVariables = {
  DATABASE_URL: 'postgres://localhost/houselights',
  PUBLIC_URL: 'https://houselights.test/',
  SMTP_URL: 'smtp://mail.invalid',
  MAIL_FROM: 'tickets@houselights.test',
  MEDIA_DIRECTORY: '/media',
};

it('binds to loopback and trusts no proxy by default', () => {
  expect(parseConfig(requiredVariables)).toMatchObject({
    HOST: '127.0.0.1',
    TRUSTED_PROXY_COUNT: 0,
  });
});

it('removes the trailing slash of PUBLIC_URL', () => {
  expect(parseConfig(requiredVariables).PUBLIC_URL).toBe(
    'https://houselights.test',
  );
});

it('names every missing or invalid variable', () => {
  expect(() =>
    parseConfig({ ...requiredVariables, PORT: 'eighty', MAIL_FROM: '' }),
  ).toThrow(/PORT: .*MAIL_FROM: is required/);
});
