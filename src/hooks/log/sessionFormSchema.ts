import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { schemaLimits } from '../../services/api/limits';
import type { ChargeKind, ChargeSession } from '../../services/api/types';
import type { FieldSchemas } from '../../utils/fieldSchemas';

export const CHARGE_KINDS = ['AC', 'DC'] as const satisfies ChargeKind[];

export type SessionValues = Omit<ChargeSession, 'id'>;

/** Numbers are held as the driver typed them. */
export type SessionFormInput = Omit<SessionValues, 'kwh' | 'amountTry' | 'odometerKm'> &
  Record<'kwh' | 'amountTry' | 'odometerKm', string>;

export type SessionForm = UseFormReturn<SessionFormInput, unknown, SessionValues>;

export function createSessionFormSchema(
  fields: FieldSchemas,
): z.ZodType<SessionValues, SessionFormInput> {
  const limits = schemaLimits.ChargeSessionInput;
  return z.object({
    vehicleId: z.string(),
    date: fields.pastDate(),
    kwh: fields.decimal(limits.kwh),
    amountTry: fields.decimal(limits.amountTry),
    kind: z.enum(CHARGE_KINDS),
    stationId: z.string().nullable(),
    stationName: fields.optionalText(limits.stationName),
    odometerKm: fields.optionalWholeNumber(limits.odometerKm),
  });
}
