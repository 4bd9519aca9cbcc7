import type { ZodType } from 'zod';

import { translators } from '../../i18n/translators';
import { addDaysToDate, getToday } from '../dates';
import { createFieldSchemas } from '../fieldSchemas';
import { createFormatters } from '../formatters';

const { t } = translators.en;
const fields = createFieldSchemas(t, createFormatters('en', t));
const ENERGY_LIMITS = { exclusiveMinimum: 0, maximum: 200, multipleOf: 0.01 };

function listMessages(schema: ZodType, input: string): string[] {
  return schema.safeParse(input).error?.issues.map(({ message }) => message) ?? [];
}

describe('number schemas', () => {
  it.each([
    ['200', 200],
    ['0,07', 0.07],
  ])('convert %j within the limits to %d', (input, expectedValue) => {
    expect(fields.decimal(ENERGY_LIMITS).parse(input)).toBe(expectedValue);
  });

  it.each([
    ['', 'Fill in this field.'],
    ['0', 'Must be above 0.'],
    ['200,5', 'Must be at most 200.'],
    ['0,125', 'Use at most 2 decimal places.'],
    ['1,2,3', 'A comma or point is misplaced. Example: 1,234.56'],
  ])('explain %j as %j', (input, expectedMessage) => {
    expect(listMessages(fields.decimal(ENERGY_LIMITS), input)).toEqual([expectedMessage]);
  });

  it('give null for a blank optional field', () => {
    expect(fields.optionalWholeNumber({ minimum: 1 }).parse(' ')).toBeNull();
  });

  it('apply the limits to a filled optional field', () => {
    expect(listMessages(fields.optionalWholeNumber({ minimum: 1000 }), '5')).toEqual([
      'Must be at least 1,000.',
    ]);
  });
});

describe('text schemas', () => {
  it('take blank text as missing', () => {
    expect(listMessages(fields.text({ minLength: 1 }), '  ')).toEqual(['Fill in this field.']);
  });

  it('limit the length', () => {
    expect(listMessages(fields.optionalText({ maxLength: 3 }), 'four')).toEqual([
      'Enter at most 3 characters.',
    ]);
  });
});

describe('the past-date schema', () => {
  it('accepts today', () => {
    expect(listMessages(fields.pastDate(), getToday())).toEqual([]);
  });

  it('rejects tomorrow', () => {
    expect(listMessages(fields.pastDate(), addDaysToDate(getToday(), 1))).toEqual([
      'The date cannot be in the future.',
    ]);
  });
});
