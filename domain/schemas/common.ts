import { z } from 'zod';

const MAX_AGE_MS = 10 * 365 * 24 * 60 * 60 * 1000;
const MAX_LIST_PAGE = 100_000;
const DECIMAL_PATTERN = /^[+-]?(\d+\.?\d*|\.\d+)(e[+-]?\d+)?$/i;
// With the `u` flag a surrogate pair is one code point, so only unpaired surrogates match.
const UNPAIRED_SURROGATE_PATTERN = /[\uD800-\uDFFF]/u;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

/** PostgreSQL rejects NUL, and UTF-8 cannot encode an unpaired surrogate. */
function isStorableText(text: string): boolean {
  return !text.includes('\0') && !UNPAIRED_SURROGATE_PATTERN.test(text);
}

export function createTextSchema(label: string, length: { min: number; max: number }): z.ZodString {
  const tooShortMessage =
    length.min === 1
      ? `${label} can’t be empty`
      : `${label} needs at least ${length.min} characters`;
  return z
    .string(`${label} must be text`)
    .trim()
    .refine(isStorableText, `${label} holds a character that can’t be saved`)
    .refine((text) => countCodePoints(text) >= length.min, tooShortMessage)
    .refine(
      (text) => countCodePoints(text) <= length.max,
      `${label} can have at most ${length.max.toLocaleString('en-GB')} characters`
    )
    .meta({ minLength: length.min, maxLength: length.max });
}

export function createRangeSchema(label: string, min: number, max: number): z.ZodNumber {
  return z.number(`${label} must be a number from ${min} to ${max}`).min(min).max(max);
}

export function createIntegerSchema(label: string, min: number, max: number): z.ZodNumber {
  return z.number(`${label} must be a whole number from ${min} to ${max}`).int().min(min).max(max);
}

/** Unlike `Number`, returns NaN for an empty string and for hexadecimal notation. */
export function parseDecimal(text: string): number {
  return DECIMAL_PATTERN.test(text.trim()) ? Number(text) : Number.NaN;
}

/** Wraps a number schema so that it parses a query-string parameter. */
export function createNumberParameter(schema: z.ZodNumber): z.ZodType<number, string> {
  return z.string().transform(parseDecimal).pipe(schema);
}

export const idSchema = z.guid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });
export const userIdParamsSchema = z.object({ userId: idSchema });
export const timestampSchema = z.iso.datetime();

export const latitudeSchema = createRangeSchema('Latitude', -90, 90);
export const longitudeSchema = createRangeSchema('Longitude', -180, 180);
export const latLonSchema = z.object({ lat: latitudeSchema, lon: longitudeSchema });
export type LatLon = z.infer<typeof latLonSchema>;

/** How long ago the member acted, so that a queued write needs no trust in the phone's clock. */
export const ageMsSchema = createRangeSchema('ageMs', 0, MAX_AGE_MS);
export const ageQuerySchema = z.object({ ageMs: createNumberParameter(ageMsSchema).optional() });

export const pageQuerySchema = z.object({
  page: createNumberParameter(createIntegerSchema('page', 1, MAX_LIST_PAGE)).prefault('1'),
});

export interface Page<Item> {
  items: Item[];
  nextPage: number | null;
}

export function createPageSchema<Item extends z.ZodType>(
  itemSchema: Item
): z.ZodObject<{ items: z.ZodArray<Item>; nextPage: z.ZodNullable<z.ZodInt> }> {
  return z.object({ items: z.array(itemSchema), nextPage: z.int().nullable() });
}
