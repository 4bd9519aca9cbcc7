import { foldText, matchesQuery } from '../foldText';

describe('foldText', () => {
  it.each([
    ['İstanbul', 'istanbul'],
    ['ISTANBUL', 'istanbul'],
    ['ıstanbul', 'istanbul'],
    ['Iğdır', 'igdir'],
    ['Şanlıurfa', 'sanliurfa'],
    ['  Citroën   ë-C3 ', 'citroen e-c3'],
  ])('folds %j to %j', (text, expectedText) => {
    expect(foldText(text)).toBe(expectedText);
  });
});

describe('matchesQuery', () => {
  it('accepts words in any order', () => {
    expect(matchesQuery('Togg T10X Uzun Menzil', 'uzun togg')).toBe(true);
  });

  it('requires every word', () => {
    expect(matchesQuery('Togg T10X Uzun Menzil', 'togg standart')).toBe(false);
  });
});
