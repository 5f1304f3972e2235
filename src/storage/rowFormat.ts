import { z } from 'zod';

export interface RowFormat<Row> {
  /** A schema change needs a new version, and a migration from the old one in `decodeRow`. */
  version: number;
  schema: z.ZodType<Row>;
}

const envelopeSchema = z.object({ version: z.number(), state: z.unknown() });

export function encodeRow<Row>(row: Row, format: RowFormat<Row>): string {
  return JSON.stringify({ version: format.version, state: row });
}

/** Throws on malformed JSON, another version or a schema mismatch. */
export function decodeRow<Row>(json: string, format: RowFormat<Row>): Row {
  const { version, state } = envelopeSchema.parse(JSON.parse(json));
  if (version !== format.version) {
    throw new Error(`Row version is ${version}, expected ${format.version}`);
  }
  return format.schema.parse(state);
}
