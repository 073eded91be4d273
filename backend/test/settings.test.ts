import { expect, test } from 'vitest';
import { readDatabaseUrl, readSettings } from '../core/settings';

const REQUIRED = {
  DATABASE_URL: 'postgres:///ferngate',
  SMTP_URL: 'smtp://localhost:2525',
  MAIL_FROM: 'Ferngate <hello@example.org>',
  PUBLIC_URL: 'https://example.org/',
};

test.each(Object.keys(REQUIRED))('a missing %s is named', (name) => {
  expect(() => readSettings({ ...REQUIRED, [name]: '' })).toThrow(`${name} is missing: it must be`);
});

test.each([
  ['DATABASE_URL', 'mysql://localhost'],
  ['DATABASE_REPLICA_URL', 'replica'],
  ['DATABASE_REPLICA_URL', 'postgres://user:pass/word@localhost/ferngate'],
  ['SMTP_URL', 'http://localhost'],
  ['MAIL_FROM', 'Ferngate'],
  ['PUBLIC_URL', 'example.org'],
  ['PORT', 'eighty'],
  ['APP_URL', 'ferngate'],
  ['CONTACT_EMAIL', 'nobody'],
  ['TRUSTED_PROXIES', '127.0.0.1/99'],
  ['CORS_ORIGINS', '*'],
])('an invalid %s is named', (name, value) => {
  expect(() => readSettings({ ...REQUIRED, [name]: value })).toThrow(
    `${name} is invalid: it must be`
  );
});

test('the defaults listen on loopback and trust no proxy or origin', () => {
  expect(readSettings(REQUIRED)).toMatchObject({
    HOST: '127.0.0.1',
    TRUSTED_PROXIES: [],
    CORS_ORIGINS: [],
  });
});

test('the admin commands need DATABASE_URL alone', () => {
  expect(readDatabaseUrl({ DATABASE_URL: REQUIRED.DATABASE_URL })).toBe(REQUIRED.DATABASE_URL);
});
