import type { Language } from './language';

export type NumberInputFailure =
  | 'required'
  | 'invalidCharacter'
  | 'misplacedSeparator'
  | 'ambiguousSeparator'
  | 'notWholeNumber'
  | 'tooManyDigits';

export type NumberInputResult =
  { isValid: true; value: number } | { isValid: false; cause: NumberInputFailure };

/** The two values that `text` can mean: 1.5 and 1500 for `1.500`. */
export interface NumberReadings {
  text: string;
  decimal: number;
  whole: number;
}

const MAX_DIGIT_COUNT = 15;
const DIGITS = /^\d+$/;
const GROUPED_DIGITS = /^[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*$/;
/** Captures the integer part, the last comma or point, and the digits after it. */
const DECIMAL_PARTS = /^(.*)([.,])(\d*)$/;
/** Such as `1.500`, which is 1500 in Turkish and 1.5 in English. */
const SINGLE_GROUP = /^[1-9]\d{0,2}[.,]\d{3}$/;

function createFailure(cause: NumberInputFailure): NumberInputResult {
  return { isValid: false, cause };
}

function parseInteger(text: string): number | null {
  return DIGITS.test(text) || GROUPED_DIGITS.test(text) ? Number(text.replace(/\D/g, '')) : null;
}

function parseDecimal(text: string): number | null {
  const [, integerText = '', separator, fractionText = ''] = DECIMAL_PARTS.exec(text) ?? [];
  if (!separator || text === separator || integerText.includes(separator)) {
    return null;
  }
  const integer = parseInteger(integerText || '0');
  return integer === null ? null : Number(`${integer}.${fractionText}0`);
}

/** Checks the characters, and applies the sign to the result of `parseMagnitude`. */
function parseSignedInput(
  input: string,
  parseMagnitude: (text: string) => number | NumberInputFailure,
): NumberInputResult {
  const text = input.trim().replace(/\s+/g, ' ');
  if (text === '') {
    return createFailure('required');
  }
  const magnitudeText = text.replace(/^[-−]/, '');
  if (!/^[\d., ]+$/.test(magnitudeText)) {
    return createFailure('invalidCharacter');
  }
  if (magnitudeText.replace(/\D/g, '').length > MAX_DIGIT_COUNT) {
    return createFailure('tooManyDigits');
  }
  const magnitude = parseMagnitude(magnitudeText);
  if (typeof magnitude === 'string') {
    return createFailure(magnitude);
  }
  return { isValid: true, value: magnitudeText === text ? magnitude : 0 - magnitude };
}

/**
 * Accepts `42,5`, `42.5`, `1.234,56` and `1,234.56`. Text such as `1.500` has two readings, and is
 * rejected as ambiguous unless `selectReading` returns one.
 */
export function parseDecimalInput(
  input: string,
  selectReading?: (readings: NumberReadings) => number | null,
): NumberInputResult {
  return parseSignedInput(input, (text) => {
    if (!SINGLE_GROUP.test(text)) {
      return parseInteger(text) ?? parseDecimal(text) ?? 'misplacedSeparator';
    }
    const decimal = Number(text.replace(',', '.'));
    const whole = Number(text.replace(/\D/, ''));
    return selectReading?.({ text, decimal, whole }) ?? 'ambiguousSeparator';
  });
}

/** Accepts `1500000`, `1.500.000`, `1,500,000` and `12 500`. */
export function parseWholeNumberInput(input: string): NumberInputResult {
  return parseSignedInput(
    input,
    (text) =>
      parseInteger(text) ?? (parseDecimal(text) === null ? 'misplacedSeparator' : 'notWholeNumber'),
  );
}

/** The text of an input field holding `value`, without thousands separators. */
export function formatNumberInput(value: number | null | undefined, language: Language): string {
  const text = String(value ?? '');
  return language === 'tr' ? text.replace('.', ',') : text;
}
