import { z } from 'zod';
import {
  bboxParameter,
  bboxSchema,
  languageSchema,
  latSchema,
  lngSchema,
  queryNumber,
  requireWholePosition,
  typedText,
} from './fields';

const position = z.object({ lat: queryNumber(latSchema), lng: queryNumber(lngSchema) });
const lang = languageSchema.default('en');

export const geocodeQuerySchema = position
  .partial()
  .extend({ q: typedText(1, 100), lang })
  .superRefine(requireWholePosition);
export type GeocodeQuery = z.infer<typeof geocodeQuerySchema>;

export const placeSchema = z.object({
  name: z.string(),
  /** Null for a region or a country, and where the gazetteer has none. */
  region: z.string().nullable(),
  country: z.string(),
  countryCode: z.string(),
  lat: z.number(),
  lng: z.number(),
  /** The view that frames the place. */
  bbox: bboxSchema,
});
export type Place = z.infer<typeof placeSchema>;

export const placesSchema = z.object({ places: z.array(placeSchema) });

export const placesInViewQuerySchema = z.object({ bbox: bboxParameter, lang });
export type PlacesInViewQuery = z.infer<typeof placesInViewQuerySchema>;

export const reverseQuerySchema = position.extend({ lang });
export type ReverseQuery = z.infer<typeof reverseQuerySchema>;

export const placeLabelSchema = z.object({
  placeName: z.string().nullable(),
  countryCode: z.string().nullable(),
});
export type PlaceLabel = z.infer<typeof placeLabelSchema>;
