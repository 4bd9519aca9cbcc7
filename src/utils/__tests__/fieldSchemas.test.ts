import fc from 'fast-check';
import type { ZodType } from 'zod';

import { translators } from '../../i18n/translators';
import { schemaLimits } from '../../services/api/limits';
import { addDaysToDate, getToday } from '../dates';
import { createFieldSchemas } from '../fieldSchemas';
import { createFormatters } from '../formatters';
import { LANGUAGES, type Language } from '../language';
import { formatNumberInput } from '../numberInput';

const { t } = translators.en;
const fields = createFields('en');
const ENERGY_LIMITS = { exclusiveMinimum: 0, maximum: 200, multipleOf: 0.01 };

function createFields(language: Language) {
  return createFieldSchemas(t, createFormatters(language, t));
}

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

describe('a number with three digits after its only separator', () => {
  const { kwh, amountTry } = schemaLimits.ChargeSessionInput;

  it.each(['42,125', '42.125'])('is a decimal if %j in thousands exceeds the maximum', (input) => {
    expect(fields.decimal(kwh).parse(input)).toBe(42.125);
  });

  it.each([
    ['tr', '1.500'],
    ['en', '1,500'],
  ] as const)('is in thousands as an amount written the %s way, %j', (language, input) => {
    expect(createFields(language).decimal(amountTry).parse(input)).toBe(1500);
  });

  it.each([
    ['tr', '45,500'],
    ['en', '12.345'],
  ] as const)('is ambiguous as an amount with the %s decimal separator, %j', (language, input) => {
    expect(listMessages(createFields(language).decimal(amountTry), input)).toEqual([
      t('common.validation.ambiguousSeparator'),
    ]);
  });

  it('is ambiguous if the field allows both readings', () => {
    expect(listMessages(fields.decimal({ maximum: 5000 }), '1,500')).toEqual([
      t('common.validation.ambiguousSeparator'),
    ]);
  });

  it.each(LANGUAGES)('is read back from a %s energy field filled with it', (language) => {
    const schema = createFields(language).decimal(kwh);
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 200_000 }), (energyWh) => {
        const energyKwh = energyWh / 1000;
        expect(schema.parse(formatNumberInput(energyKwh, language))).toBe(energyKwh);
      }),
      { seed: 1 },
    );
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
