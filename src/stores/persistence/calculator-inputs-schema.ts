import * as z from 'zod/mini';

import { CALCULATOR_IDS, FIELD_IDS } from '@/types/calculator';

export const calculatorInputsSchema = z.object({
  calculatorId: z.enum(CALCULATOR_IDS),
  texts: z.partialRecord(z.enum(FIELD_IDS), z.string()),
  units: z.enum(['metric', 'imperial']),
  profileId: z.optional(z.string()),
  defaultCocText: z.optional(z.string()),
});
