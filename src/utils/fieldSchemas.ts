import type { TFunction } from 'i18next';
import { z } from 'zod';

import { isFutureDate } from './dates';
import type { Formatters } from './formatters';
import {
  parseDecimalInput,
  parseWholeNumberInput,
  type NumberInputResult,
  type NumberReadings,
} from './numberInput';

const MAX_LIMIT_DECIMALS = 4;
const THOUSANDTH = 0.001;

/** The keywords of one field in the generated limits file. */
export interface FieldLimits {
  minimum?: number;
  maximum?: number;
  exclusiveMinimum?: number;
  /** A power of ten, such as 0.01. */
  multipleOf?: number;
  minLength?: number;
  maxLength?: number;
}

/** Zod builders for typed text, named as zod names its own. Optional numbers give null if empty. */
export interface FieldSchemas {
  decimal(limits: FieldLimits): z.ZodType<number, string>;
  optionalDecimal(limits: FieldLimits): z.ZodType<number | null, string>;
  wholeNumber(limits: FieldLimits): z.ZodType<number, string>;
  optionalWholeNumber(limits: FieldLimits): z.ZodType<number | null, string>;
  /** Trims the text. */
  text(limits: FieldLimits): z.ZodType<string, string>;
  optionalText(limits: FieldLimits): z.ZodType<string, string>;
  /** Today in UTC+3, or earlier. */
  pastDate(): z.ZodType<string, string>;
}

type NumberParser = (input: string) => NumberInputResult;

export function createFieldSchemas(t: TFunction, { formatNumber }: Formatters): FieldSchemas {
  function describeLimit(
    keyword: Exclude<keyof FieldLimits, 'multipleOf'> | 'tooManyDecimals',
    limit: number,
  ): string {
    return t(`common.validation.${keyword}`, { limit: formatNumber(limit, MAX_LIMIT_DECIMALS) });
  }

  function findLimitViolation(value: number, limits: FieldLimits): string | null {
    const { minimum, maximum, exclusiveMinimum, multipleOf } = limits;
    if (minimum !== undefined && value < minimum) {
      return describeLimit('minimum', minimum);
    }
    if (exclusiveMinimum !== undefined && value <= exclusiveMinimum) {
      return describeLimit('exclusiveMinimum', exclusiveMinimum);
    }
    if (maximum !== undefined && value > maximum) {
      return describeLimit('maximum', maximum);
    }
    if (multipleOf !== undefined && !z.number().multipleOf(multipleOf).safeParse(value).success) {
      return describeLimit('tooManyDecimals', Math.round(-Math.log10(multipleOf)));
    }
    return null;
  }

  function createNumberSchema(parse: NumberParser, limits: FieldLimits): z.ZodType<number, string> {
    return z.string().transform((text, context) => {
      const result = parse(text);
      if (!result.isValid) {
        context.addIssue(t(`common.validation.${result.cause}`));
        return z.NEVER;
      }
      const violation = findLimitViolation(result.value, limits);
      if (violation) {
        context.addIssue(violation);
      }
      return result.value;
    });
  }

  function selectReading(
    { text, decimal, whole }: NumberReadings,
    { maximum = Infinity, multipleOf = 0 }: FieldLimits,
  ): number | null {
    if (whole > maximum) {
      return decimal;
    }
    // `45,500` lira in Turkish may be 45,50 with a stray zero, so the separator must agree too.
    const allowsThreeDecimals = multipleOf <= THOUSANDTH;
    return !allowsThreeDecimals && formatNumber(whole) === text ? whole : null;
  }

  function createDecimalSchema(limits: FieldLimits): z.ZodType<number, string> {
    return createNumberSchema(
      (text) => parseDecimalInput(text, (readings) => selectReading(readings, limits)),
      limits,
    );
  }

  function allowEmpty(schema: z.ZodType<number, string>): z.ZodType<number | null, string> {
    return z
      .string()
      .transform((text) => text.trim() || null)
      .pipe(schema.nullable());
  }

  function createTextSchema(
    { minLength = 0, maxLength = Infinity }: FieldLimits,
    isRequired: boolean,
  ): z.ZodType<string, string> {
    return z
      .string()
      .trim()
      .min(isRequired ? 1 : 0, { error: t('common.validation.required'), abort: true })
      .refine((text) => !text || text.length >= minLength, describeLimit('minLength', minLength))
      .max(maxLength, describeLimit('maxLength', maxLength));
  }

  return {
    decimal: createDecimalSchema,
    optionalDecimal: (limits) => allowEmpty(createDecimalSchema(limits)),
    wholeNumber: (limits) => createNumberSchema(parseWholeNumberInput, limits),
    optionalWholeNumber: (limits) => allowEmpty(createNumberSchema(parseWholeNumberInput, limits)),
    text: (limits) => createTextSchema(limits, true),
    optionalText: (limits) => createTextSchema(limits, false),
    pastDate: () =>
      z.iso
        .date(t('common.validation.required'))
        .refine((date) => !isFutureDate(date), t('common.validation.futureDate')),
  };
}
