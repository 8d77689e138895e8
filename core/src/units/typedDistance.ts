import { unitsToMetres, type Units } from './conversion';

const TYPED_DISTANCE = /^(\d{1,3}(?:[.,]\d*)?|[.,]\d+)\s*(km|mi)?$/;

/**
 * Metres for what someone typed as a distance under 1,000, or null when it is none. A comma and a
 * point both mark decimals, since no run is long enough to need a thousands separator.
 */
export function parseTypedDistance(typed: string, units: Units): number | null {
  const [, amount, typedUnits] = TYPED_DISTANCE.exec(typed.trim().toLowerCase()) ?? [];
  if (amount === undefined) return null;
  return unitsToMetres(
    Number(amount.replace(',', '.')),
    (typedUnits as Units | undefined) ?? units,
  );
}
