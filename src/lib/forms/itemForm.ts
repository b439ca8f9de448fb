import * as z from 'zod/mini';

import { amountTextSchema } from './amountSchema';

export const itemFormSchema = z.object({
  name: z.string().check(z.trim(), z.minLength(1, 'nameRequired')),
  priceText: amountTextSchema,
});
