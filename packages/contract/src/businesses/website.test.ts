import { expect, it } from 'vitest';

import { websiteSchema } from './website';

it.each([
  [' example.com ', 'https://example.com'],
  ['www.example.co.uk/menu?day=2', 'https://www.example.co.uk/menu?day=2'],
  ['example.com:8080', 'https://example.com:8080'],
  ['Http://example.com', 'http://example.com'],
  ['example.com/@bakery', 'https://example.com/@bakery'],
  ['bäckerei.example', 'https://bäckerei.example'],
  ['  ', null],
])('reads the website "%s" as %s', (text, expected) => {
  expect(websiteSchema.parse(text)).toBe(expected);
});

it.each([
  'javascript:alert(1)',
  'tel:5550142',
  'ftp://example.com',
  'owner@example.com',
  'https://bank.example@example.com',
  'my shop.com',
  'localhost',
  '192.0.2.1',
  'https://',
])('rejects the website %s', (text) => {
  expect(websiteSchema.safeParse(text).success).toBe(false);
});
