import { z } from 'zod';
import { refusedAs, type ErrorCode } from './errors';

/** Control characters other than tabs and line breaks, and halves of a surrogate pair. */
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
/** Zero-width spaces and their kin, which alone would give a blank title or name. */
const INVISIBLE = /\p{Default_Ignorable_Code_Point}/gu;
const DECIMAL = /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i;

/** Text that a user typed: trimmed, and counted in characters rather than UTF-16 units. */
export function typedText(min: number, max: number, wrongLength?: ErrorCode): z.ZodString {
  return z
    .string()
    .trim()
    .refine((text) => !UNSTORABLE.test(text), refusedAs('invalid_text'))
    .refine(
      (text) => [...text.replace(INVISIBLE, '').trim()].length >= min && [...text].length <= max,
      wrongLength ? refusedAs(wrongLength) : `must be ${min} to ${max} characters`,
    );
}

/** A number in a query string. `z.coerce` would read an empty `lat=` as 0. */
export function queryNumber(range: z.ZodNumber): z.ZodType<number, string> {
  return z.string().trim().regex(DECIMAL, 'must be a number').transform(Number).pipe(range);
}

/** Less than a millimetre counts as none: PostgreSQL fails when squaring a number underflows. */
const degrees = z.number().overwrite((value) => (Math.abs(value) < 1e-9 ? 0 : value));

export const latSchema = degrees.min(-90).max(90);
export const lngSchema = degrees.min(-180).max(180);
export const bboxSchema = z.tuple([lngSchema, latSchema, lngSchema, latSchema]);

export const bboxParameter = z
  .string()
  .transform((text) => text.split(','))
  .pipe(z.array(queryNumber(z.number())).length(4, 'must be west,south,east,north'))
  .transform((edges) => edges as z.input<typeof bboxSchema>)
  .pipe(bboxSchema.refine(([, south, , north]) => south <= north, 'south must not exceed north'));

export const LANGUAGES = ['en', 'de'] as const;
export const languageSchema = z.enum(LANGUAGES);
export type Language = z.infer<typeof languageSchema>;

/** Refuses a query that has only one of `lat` and `lng`. */
export function requireWholePosition(
  { lat, lng }: { lat?: number; lng?: number },
  context: z.RefinementCtx,
): void {
  if ((lat === undefined) === (lng === undefined)) return;
  const missing = lat === undefined ? 'lat' : 'lng';
  context.addIssue({ code: 'custom', path: [missing], message: 'lat and lng go together' });
}
