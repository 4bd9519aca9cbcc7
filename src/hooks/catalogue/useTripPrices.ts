import { useState } from 'react';

import { findMedianDcPrice } from '../../domain/tripCosts';
import { schemaLimits } from '../../services/api/limits';
import type { FieldLimits } from '../../utils/fieldSchemas';
import { useSettings } from '../data/useRecords';
import { useTariffs } from '../data/useTariffs';
import { useFieldSchemas } from '../useFieldSchemas';
import { useFormat } from '../useFormat';

const MAX_PRICE_DECIMALS = 4;

export interface PriceInput {
  text: string;
  setText(text: string): void;
  /** Null while the text is empty or invalid. */
  priceTry: number | null;
  error: string | undefined;
}

function usePriceInput(defaultPriceTry: number | null, limits: FieldLimits): PriceInput {
  const fields = useFieldSchemas();
  const { formatNumber } = useFormat();
  const [typedText, setText] = useState<string | null>(null);
  const text =
    typedText ??
    (defaultPriceTry === null ? '' : formatNumber(defaultPriceTry, MAX_PRICE_DECIMALS, 2));
  const { data, error } = fields.optionalDecimal(limits).safeParse(text);
  return { text, setText, priceTry: data ?? null, error: error?.issues[0]?.message };
}

export interface TripPrices {
  energy: PriceInput;
  petrol: PriceInput;
  petrolLPer100Km: number;
}

/** The rates of a trip comparison. Editing them changes no setting, so a guest can do it too. */
export function useTripPrices(): TripPrices {
  const { petrolPriceTryPerL, petrolLPer100Km } = useSettings();
  const tariffs = useTariffs().data ?? [];
  return {
    energy: usePriceInput(findMedianDcPrice(tariffs), schemaLimits.TariffInput.dcTryPerKwh),
    petrol: usePriceInput(petrolPriceTryPerL, schemaLimits.Settings.petrolPriceTryPerL),
    petrolLPer100Km,
  };
}
