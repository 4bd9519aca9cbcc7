import { roundToKurus } from './chargeTotals';

/** Null if no tariff has a DC price. */
export function findMedianDcPrice(
  tariffs: readonly { dcTryPerKwh: number | null }[],
): number | null {
  const prices = tariffs
    .flatMap(({ dcTryPerKwh }) => dcTryPerKwh ?? [])
    .sort((first, second) => first - second);
  const lowerMiddle = prices[Math.ceil(prices.length / 2) - 1];
  const upperMiddle = prices[Math.floor(prices.length / 2)];
  if (lowerMiddle === undefined || upperMiddle === undefined) {
    return null;
  }
  return roundToKurus((lowerMiddle + upperMiddle) / 2);
}

export function calculatePetrolCost(
  distanceKm: number,
  petrolLPer100Km: number,
  petrolPriceTryPerL: number,
): number {
  return roundToKurus(((distanceKm * petrolLPer100Km) / 100) * petrolPriceTryPerL);
}
