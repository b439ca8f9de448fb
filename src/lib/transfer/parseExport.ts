import * as z from 'zod/mini';

import { EXPORT_FORMAT, EXPORT_VERSION, type ExportFile, exportFileSchema } from './exportFormat';

export type ParsedExport =
  { kind: 'valid'; file: ExportFile } | { kind: 'refused'; cause: 'foreign' | 'damaged' | 'newerVersion' };

const newerVersionSchema = z.object({
  format: z.literal(EXPORT_FORMAT),
  version: z.int().check(z.gt(EXPORT_VERSION)),
});

/** Undefined if `text` is not JSON. */
function parseJson(text: string): unknown {
  try {
    // `trim` also removes a byte order mark.
    return JSON.parse(text.trim());
  } catch {
    return undefined;
  }
}

export function parseExport(text: string): ParsedExport {
  // The format name comes first in the file, so a truncated export still has it.
  if (!text.includes(`"${EXPORT_FORMAT}"`)) return { kind: 'refused', cause: 'foreign' };
  const json = parseJson(text);
  if (newerVersionSchema.safeParse(json).success) return { kind: 'refused', cause: 'newerVersion' };
  const result = exportFileSchema.safeParse(json);
  return result.success ? { kind: 'valid', file: result.data } : { kind: 'refused', cause: 'damaged' };
}
