import * as z from 'zod/mini';

const switchesSchema = z.object({
  samples: z.optional(z.enum(['1', 'stress'])),
  notifications: z.optional(z.enum(['denied', 'undetermined'])),
  library: z.optional(z.enum(['denied'])),
  ocr: z.optional(z.enum(['error', 'empty', 'pending'])),
  database: z.optional(z.enum(['error', 'newer', 'pending'])),
});

export type Switches = z.infer<typeof switchesSchema>;

/** Reads the dev switches from a URL query. Other parameters belong to the routes and are ignored. */
export function parseSwitches(query: string): Switches {
  return switchesSchema.parse(Object.fromEntries(new URLSearchParams(query)));
}
