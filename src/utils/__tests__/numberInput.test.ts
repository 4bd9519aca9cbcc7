import { parseDecimalInput, parseWholeNumberInput } from '../numberInput';

describe('parseDecimalInput', () => {
  it.each([
    ['42,5', 42.5],
    ['42.5', 42.5],
    ['572,69', 572.69],
    ['1.234,56', 1234.56],
    ['1,234.56', 1234.56],
    ['1 234,56', 1234.56],
    ['1.500.000', 1_500_000],
    ['0,125', 0.125],
    [',5', 0.5],
    ['42,', 42],
    [' 300 ', 300],
    ['-10', -10],
  ])('reads %j as %d', (input, value) => {
    expect(parseDecimalInput(input)).toEqual({ isValid: true, value });
  });

  it.each([
    ['', 'required'],
    ['12a', 'invalidCharacter'],
    ['1e3', 'invalidCharacter'],
    ['1,2,3', 'misplacedSeparator'],
    ['12.34,5', 'misplacedSeparator'],
    [',', 'misplacedSeparator'],
    ['1.500', 'ambiguousSeparator'],
    ['42,125', 'ambiguousSeparator'],
    ['1234567890123456', 'tooManyDigits'],
  ])('rejects %j as %s', (input, cause) => {
    expect(parseDecimalInput(input)).toEqual({ isValid: false, cause });
  });
});

describe('parseWholeNumberInput', () => {
  it.each([
    ['1.500.000', 1_500_000],
    ['1,500,000', 1_500_000],
    ['12.500', 12_500],
    ['12 500', 12_500],
    ['12\u00a0500', 12_500],
    ['0', 0],
  ])('reads %j as %d', (input, value) => {
    expect(parseWholeNumberInput(input)).toEqual({ isValid: true, value });
  });

  it.each([
    ['12,5', 'notWholeNumber'],
    ['1.500,000', 'notWholeNumber'],
    ['1,2,3', 'misplacedSeparator'],
    ['12 km', 'invalidCharacter'],
  ])('rejects %j as %s', (input, cause) => {
    expect(parseWholeNumberInput(input)).toEqual({ isValid: false, cause });
  });
});
