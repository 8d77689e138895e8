import type { Language } from '@running-routes/core/contract';
import { heightInUnits, metresToUnits, paceSec, type Units } from '@running-routes/core/units';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { de } from 'date-fns/locale/de';
import { enUS } from 'date-fns/locale/en-US';
import { usePreferences } from '../stores/preferences';
import type { Catalogue } from './en';
import { CATALOGUES, useActiveLanguage } from './language';

/** Every number and date on screen, in the user's language and units. */
export interface Figures {
  units: Units;
  number(value: number, decimals?: number): string;
  /** "7.5" or "10": a distance as someone would type it. */
  bareDistance(metres: number): string;
  /** "5.24 km" */
  distance(metres: number, decimals?: number): string;
  /** "48 m" or "157 ft", kept on one line. */
  height(metres: number): string;
  /** "27:41" or "1:08:15" */
  duration(seconds: number): string;
  /** "5:17 /km", or null for a run without times. */
  pace(run: Parameters<typeof paceSec>[0]): string | null;
  /** With the year, unless it is this one. */
  date(date: Date, style: keyof Catalogue['common']['datePatterns']): string;
  time(date: Date): string;
}

const DATE_LOCALES = { en: enUS, de };

function clock(totalSeconds: number, withHours: boolean): string {
  const seconds = Math.round(totalSeconds);
  const minutes = Math.floor(seconds / 60);
  const twoDigits = (value: number): string => String(value % 60).padStart(2, '0');
  return withHours && minutes >= 60
    ? `${Math.floor(minutes / 60)}:${twoDigits(minutes)}:${twoDigits(seconds)}`
    : `${minutes}:${twoDigits(seconds)}`;
}

export function figuresFor(language: Language, units: Units): Figures {
  // Making a NumberFormat is slow, and a list asks for hundreds of numbers.
  const formats: Intl.NumberFormat[] = [];
  const number = (value: number, decimals = 0): string => {
    const digits = { minimumFractionDigits: decimals, maximumFractionDigits: decimals };
    return (formats[decimals] ??= new Intl.NumberFormat(language, digits)).format(value);
  };
  return {
    units,
    number,
    bareDistance: (metres) => number(metresToUnits(metres, units), 2).replace(/\D?0*$/, ''),
    distance: (metres, decimals = 2) =>
      `${number(metresToUnits(metres, units), decimals)} ${units}`,
    height: (metres) => {
      const { value, unit } = heightInUnits(metres, units);
      return `${number(value)}\u00a0${unit}`;
    },
    duration: (seconds) => clock(seconds, true),
    pace: (run) => {
      const seconds = paceSec(run, units);
      return seconds === null ? null : `${clock(seconds, false)} /${units}`;
    },
    date: (date, style) => {
      const [thisYear, otherYear] = CATALOGUES[language].common.datePatterns[style];
      const pattern = isThisYear(date) ? thisYear : otherYear;
      return format(date, pattern, { locale: DATE_LOCALES[language] });
    },
    time: (date) => format(date, 'HH:mm'),
  };
}

const made = new Map<string, Figures>();

function sharedFigures(language: Language, units: Units): Figures {
  const key = `${language} ${units}`;
  const figures = made.get(key) ?? figuresFor(language, units);
  made.set(key, figures);
  return figures;
}

export function useFigures(): Figures {
  const units = usePreferences((preferences) => preferences.units);
  return sharedFigures(useActiveLanguage(), units);
}
