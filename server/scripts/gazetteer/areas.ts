import { bboxCentre } from '@running-routes/core/geo';
import { groupBy, type Entry, type Settlement } from './entry';
import { frameAround, totalPopulation } from './frames';
import { applyTable, listIn } from './sources';

/** By the length of their admin code. An area counts for less than a town of its population. */
const LEVELS = [
  { kind: 'country', penalty: 0, fewestTowns: 1 },
  { kind: 'region', penalty: 0.7, fewestTowns: 1 },
  { kind: 'county', penalty: 0.9, fewestTowns: 5 },
] as const;
/** Elsewhere the level below the region is a municipality, or a unit that no traveller names. */
const KNOWN_FOR_COUNTIES = ['DE', 'ES', 'FR', 'GB', 'IE', 'IT', 'US'];
/** Or "B" would suggest Brazil and Bangladesh before any city. */
const HIGHEST_IMPORTANCE = 7;
/** What people add to tell a region from its capital. */
const REGION_TITLES: Record<string, (name: string) => string[]> = {
  US: (name) => [`State of ${name}`, `Bundesstaat ${name}`],
  CH: (name) => [`Kanton ${name}`, `Canton of ${name}`],
  AT: (name) => [`Land ${name}`, `Bundesland ${name}`],
};

type Names = Pick<Entry, 'name' | 'germanName' | 'aliases' | 'otherNames' | 'code'>;

function countryNames(code: string): Names {
  const nameIn = (language: string): string =>
    new Intl.DisplayNames([language, 'en'], { type: 'region' }).of(code) ?? code;
  const ownLanguage = new Intl.Locale('und', { region: code }).maximize().language;
  return {
    name: nameIn('en'),
    germanName: nameIn('de'),
    aliases: [nameIn('en').replace('&', 'and')],
    otherNames: [nameIn(ownLanguage)],
    code,
  };
}

function namesOf(adminCode: string, areaNames: Map<string, string>): Names | undefined {
  if (!adminCode.includes('.')) return countryNames(adminCode);
  const name = areaNames.get(adminCode);
  if (!name) return undefined;
  const code = /^(?:US|CH)\.([A-Z]{2})$|^(?:IT|ES)\.\w+\.([A-Z]{2})$/.exec(adminCode);
  const bareName = name.replace(
    /^(State|County|Province|Provincia|Département|Departement) (of|di|de la|de|du|des) | (Province|Region|County|District|Prefecture|Governorate|Department|Oblast|Voivodeship|State)$/,
    '',
  );
  return { name, aliases: [bareName], otherNames: [], code: code?.[1] ?? code?.[2] };
}

function applyAreaNames(areas: Entry[]): void {
  const byCountry = groupBy(areas, ({ countryCode }) => countryCode);
  applyTable('areas', ([countryCode = '', sourceName, name, germanName, aliases, code]) => {
    const area = byCountry.get(countryCode)?.find((own) => !sourceName || own.name === sourceName);
    if (!area) return false;
    area.aliases.push(area.name, area.germanName ?? area.name, ...listIn(aliases));
    area.name = name || area.name;
    area.germanName = germanName || area.germanName;
    area.code = code || area.code;
    return true;
  });
}

function addTitles(region: Entry): void {
  const { name, germanName = name, countryCode } = region;
  region.otherNames.push(
    ...[name, germanName].flatMap((own) => REGION_TITLES[countryCode]?.(own) ?? []),
  );
  if (countryCode === 'US') region.aliases.push(`${name} State`);
}

/** Builds the countries, regions and counties, and makes them the parents of the towns (largest first). */
export function buildAreas(towns: Settlement[], areaNames: Map<string, string>): Entry[] {
  const areas = new Map<string, Entry>();
  LEVELS.forEach(({ kind, penalty, fewestTowns }, level) => {
    const groups = groupBy(
      towns.filter(({ adminPath }) => adminPath.length > level),
      ({ adminPath }) => adminPath.slice(0, level + 1).join('.'),
    );
    for (const [adminCode, members] of groups) {
      const [largest] = members;
      const names = namesOf(adminCode, areaNames);
      if (!names || !largest || members.length < fewestTowns) continue;
      if (kind === 'county' && !KNOWN_FOR_COUNTIES.includes(largest.countryCode)) continue;
      const population = totalPopulation(members);
      const frame = frameAround(members, largest);
      const area: Entry = {
        kind,
        ...names,
        countryCode: largest.countryCode,
        population,
        importance: Math.min(HIGHEST_IMPORTANCE, Math.log10(Math.max(population, 1000)) - penalty),
        parent: largest.parent,
        frame,
        ...bboxCentre(frame),
      };
      areas.set(adminCode, area);
      for (const town of members) town.parent = area;
    }
  });
  applyAreaNames([...areas.values()]);
  for (const area of areas.values()) if (area.kind === 'region') addTitles(area);
  return [...areas.values()];
}
