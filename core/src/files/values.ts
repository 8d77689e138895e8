const TIMESTAMP =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d)(:\d\d)?(?:[.,](\d+))?\s*(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** Undefined for a blank or for anything but a number. Some apps write a decimal comma. */
export function numberIn(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  const value = +text;
  if (value === 0 && text.trim() === '') return undefined;
  if (!Number.isNaN(value)) return value;
  return text.includes(',') ? numberIn(text.replace(',', '.')) : undefined;
}

/** Milliseconds since 1970, from ISO 8601 or Apple's spelling of it. No zone means UTC. */
export function timeIn(text: string | undefined): number | undefined {
  if (text === undefined) return undefined;
  // Nearly every point's time is in the one form that all engines parse alike.
  const time = text[10] === 'T' && text[text.length - 1] === 'Z' && Date.parse(text);
  if (time) return time;
  const parts = TIMESTAMP.exec(text.trim());
  if (!parts) return undefined;
  const [, day, clock, seconds = ':00', fraction = '', hours = '+00', minutes = '00'] = parts;
  const millis = fraction.padEnd(3, '0').slice(0, 3);
  return Date.parse(`${day}T${clock}${seconds}.${millis}${hours}:${minutes}`) || undefined;
}

/** Minutes east of UTC. Zero says nothing: it is how most apps write a time without a zone. */
export function utcOffsetIn(text: string): number | undefined {
  const [hours, minutes = '0'] = TIMESTAMP.exec(text.trim())?.slice(5) ?? [];
  if (!hours) return undefined;
  return Number(hours) * 60 + Number(`${hours[0]}${minutes}`) || undefined;
}
