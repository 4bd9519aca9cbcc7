import { calculatePetrolCost, findMedianDcPrice } from '../tripCosts';

describe('findMedianDcPrice', () => {
  it.each([
    [[16, 9, 12], 12],
    [[9, 16, 12, 13], 12.5],
    [[null, null, 11], 11],
    [[null], null],
  ])('for prices %j returns %j', (prices, expectedPrice) => {
    expect(findMedianDcPrice(prices.map((dcTryPerKwh) => ({ dcTryPerKwh })))).toBe(expectedPrice);
  });
});

describe('calculatePetrolCost', () => {
  it('multiplies distance, consumption and price per litre', () => {
    expect(calculatePetrolCost(600, 7, 45)).toBe(1890);
  });
});
