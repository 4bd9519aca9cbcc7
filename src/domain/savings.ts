import type { ChargeSession, Settings, Vehicle } from '../services/api/types';
import { calculateTotals, roundToKurus } from './chargeTotals';
import { calculatePetrolCost } from './tripCosts';

export interface Savings {
  /** The distance that the charged energy covers at each car's WLTP consumption. */
  distanceKm: number;
  petrolCostTry: number;
  /** Negative if charging cost more than petrol. */
  savingsTry: number;
  petrolPriceTryPerL: number;
  petrolLPer100Km: number;
}

/** Returns null without a petrol price. */
export function calculateSavings(
  sessions: readonly ChargeSession[],
  vehicles: readonly Vehicle[],
  { petrolPriceTryPerL, petrolLPer100Km }: Pick<Settings, 'petrolPriceTryPerL' | 'petrolLPer100Km'>,
): Savings | null {
  if (petrolPriceTryPerL === null) {
    return null;
  }
  let distanceKm = 0;
  let chargingCostTry = 0;
  for (const { id, model } of vehicles) {
    const totals = calculateTotals(sessions.filter(({ vehicleId }) => vehicleId === id));
    distanceKm += (totals.energyKwh / model.batteryKwh) * model.wltpCombinedKm;
    chargingCostTry += totals.amountTry;
  }
  const petrolCostTry = calculatePetrolCost(distanceKm, petrolLPer100Km, petrolPriceTryPerL);
  const savingsTry = roundToKurus(petrolCostTry - chargingCostTry);
  return { distanceKm, petrolCostTry, savingsTry, petrolPriceTryPerL, petrolLPer100Km };
}
