import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { schemaLimits } from '../../services/api/limits';
import type { Reminder } from '../../services/api/types';
import type { FieldSchemas } from '../../utils/fieldSchemas';

type NumberField = 'dueKm' | 'repeatMonths' | 'repeatKm';

export type ReminderValues = Pick<Reminder, 'title' | 'dueDate' | 'note' | NumberField>;

/** Numbers are held as the driver typed them. */
export type ReminderFormInput = Omit<ReminderValues, NumberField> & Record<NumberField, string>;

export type ReminderForm = UseFormReturn<ReminderFormInput, unknown, ReminderValues>;

export function createReminderFormSchema(
  fields: FieldSchemas,
): z.ZodType<ReminderValues, ReminderFormInput> {
  const limits = schemaLimits.ReminderInput;
  return z.object({
    title: fields.text(limits.title),
    dueDate: z.iso.date().nullable(),
    dueKm: fields.optionalWholeNumber(limits.dueKm),
    repeatMonths: fields.optionalWholeNumber(limits.repeatMonths),
    repeatKm: fields.optionalWholeNumber(limits.repeatKm),
    note: fields.optionalText(limits.note),
  });
}
