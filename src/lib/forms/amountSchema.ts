import * as z from 'zod/mini';

import { parseAmount } from '@/lib/formatting/amountText';
import { amountCentsSchema } from '@/lib/receipts/receiptSchema';

/** An optional typed amount. Messages are keys of `review.errors`. */
export const amountTextSchema = z.string().check(
  z.refine((text) => !/[-−]/.test(text), 'amountNegative'),
  z.refine((text) => text.trim() === '' || parseAmount(text) !== null, 'amountInvalid'),
  z.refine((text) => amountCentsSchema.safeParse(parseAmount(text) ?? 0).success, 'amountTooLarge'),
);
