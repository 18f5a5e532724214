import * as z from 'zod/mini';

/** One schema for each top-level field of `Data`. */
export type FieldSchemas<Data> = {
  [Field in keyof Data]: z.ZodMiniType<Data[Field]>;
};

export interface StorageFormat<Data> {
  version: number;
  schemas: FieldSchemas<Data>;
  initialData: Data;
}

interface DecodedValue<Data> {
  status: 'intact' | 'corrupt' | 'newerVersion';
  /** Every valid field and record; `initialData` fills the rest. */
  data: Data;
}

const envelopeSchema = z.object({
  version: z.int(),
  data: z.record(z.string(), z.unknown()),
});

const parseEnvelope = (text: string) => {
  try {
    return envelopeSchema.parse(JSON.parse(text));
  } catch {
    return null;
  }
};

/** Returns the valid records of an invalid list, or undefined for other fields. */
const recoverRecords = (schema: z.ZodMiniType, value: unknown) =>
  schema instanceof z.ZodMiniArray && Array.isArray(value)
    ? value.flatMap((record) => schema.safeParse([record]).data ?? [])
    : undefined;

export const encodeStoredValue = <Data>(
  data: Data,
  { version }: StorageFormat<Data>,
): string => JSON.stringify({ version, data });

export const decodeStoredValue = <Data extends object>(
  text: string,
  { version, schemas, initialData }: StorageFormat<Data>,
): DecodedValue<Data> => {
  const envelope = parseEnvelope(text);
  if (!envelope) return { status: 'corrupt', data: initialData };
  if (envelope.version > version)
    return { status: 'newerVersion', data: initialData };

  let isIntact = true;
  const validFields: Record<string, unknown> = {};
  for (const [field, schema] of Object.entries<z.ZodMiniType>(schemas)) {
    const storedValue = envelope.data[field];
    const result = schema.safeParse(storedValue);
    const value = result.success
      ? result.data
      : recoverRecords(schema, storedValue);
    if (value !== undefined) validFields[field] = value;
    isIntact &&= result.success;
  }
  return {
    status: isIntact ? 'intact' : 'corrupt',
    data: { ...initialData, ...validFields },
  };
};
