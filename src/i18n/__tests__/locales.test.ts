import { en } from '../locales/en';
import { tr } from '../locales/tr';

function flattenMessages(messages: object, prefix = ''): [string, string][] {
  return Object.entries(messages).flatMap(([key, value]): [string, string][] =>
    typeof value === 'string'
      ? [[prefix + key, value]]
      : flattenMessages(value, `${prefix}${key}.`),
  );
}

function listPlaceholders(messages: [string, string][]): Record<string, string[]> {
  return Object.fromEntries(
    messages.map(([key, text]) => [key, [...new Set(text.match(/{{.+?}}/g))].sort()]),
  );
}

const turkishMessages = flattenMessages(tr);
const englishMessages = flattenMessages(en);
const allMessages = [...turkishMessages, ...englishMessages];

describe('locales', () => {
  it('have the same keys', () => {
    expect(englishMessages.map(([key]) => key).sort()).toEqual(
      turkishMessages.map(([key]) => key).sort(),
    );
  });

  it('have the same placeholders in each message', () => {
    expect(listPlaceholders(englishMessages)).toEqual(listPlaceholders(turkishMessages));
  });

  it('have no empty message', () => {
    expect(allMessages.filter(([, text]) => text.trim() === '')).toEqual([]);
  });

  it('use no plural form or formatter that needs an Intl API missing from Hermes', () => {
    const unsupportedMessages = allMessages.filter(
      ([key, text]) => /_(two|few|many|ordinal_\w+)$/.test(key) || /{{[^}]*,/.test(text),
    );

    expect(unsupportedMessages).toEqual([]);
  });
});
