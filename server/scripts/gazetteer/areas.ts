import { bboxCentre, bboxContains, type Bbox } from '@running-routes/core/geo';
import { groupBy, type Entry, type Settlement } from './entry';
import { frameAround, totalPopulation } from './frames';
import { listIn, readTable } from './sources';

/** By the length of their admin code. An area counts for less than a town of its population. */
const LEVELS = [
  { kind: 'country', penalty: 0, fewestTowns: 1 },
  { kind: 'region', penalty: 0.7, fewestTowns: 1 },
  { kind: 'county', penalty: 1.2, fewestTowns: 5 },
] as const;
/** Travellers ask for these far more often than their population suggests. */
const LANDSCAPE_IMPORTANCE = 5.3;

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

function applyAreaNames(areas: Map<string, Entry>): void {
  for (const [adminCode = '', name, germanName, aliases, code] of readTable('areas')) {
    const area = areas.get(adminCode);
    if (!area) throw new Error(`GeoNames has no area with the code ${adminCode}`);
    area.aliases.push(area.name, area.germanName ?? area.name, ...listIn(aliases));
    area.name = name || area.name;
    area.germanName = germanName || area.germanName;
    area.code = code || area.code;
  }
}

function readLandscapes(areas: Map<string, Entry>, towns: Settlement[]): Entry[] {
  return readTable('landscapes').map(([adminCode = '', name = '', germanName, edges, aliases]) => {
    const frame = listIn(edges).map(Number) as Bbox;
    const parent = areas.get(adminCode);
    const inside = towns.filter((town) => bboxContains(frame, town));
    if (!parent || !inside.some(({ adminPath }) => adminPath.join('.').startsWith(adminCode))) {
      throw new Error(`The frame of ${name} holds no town of ${adminCode}`);
    }
    return {
      kind: 'landscape',
      name,
      germanName: germanName || name,
      aliases: listIn(aliases),
      otherNames: [],
      countryCode: parent.countryCode,
      population: 0,
      importance: LANDSCAPE_IMPORTANCE,
      parent,
      frame,
      ...bboxCentre(frame),
    };
  });
}

/** Builds the countries, regions, counties and landscapes, and makes them the towns' parents. */
export function buildAreas(largestFirst: Settlement[], areaNames: Map<string, string>): Entry[] {
  const towns = largestFirst.filter(({ kind }) => kind === 'town');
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
      const population = totalPopulation(members);
      const frame = frameAround(members, largest);
      const area: Entry = {
        kind,
        ...names,
        countryCode: largest.countryCode,
        population,
        importance: Math.log10(Math.max(population, 1000)) - penalty,
        parent: largest.parent,
        frame,
        ...bboxCentre(frame),
      };
      areas.set(adminCode, area);
      for (const town of members) town.parent = area;
    }
  });
  applyAreaNames(areas);
  return [...areas.values(), ...readLandscapes(areas, towns)];
}
