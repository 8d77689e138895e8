import type {
  GeocodeQuery,
  Language,
  Place,
  PlaceLabel,
  PlacesInViewQuery,
} from '@running-routes/core/contract';
import type { LatLng } from '@running-routes/core/geo';
import { readDataFile, type GazetteerData } from './dataFile';
import { Matcher } from './matching';
import { keyWords, NameIndex } from './nameIndex';
import { PlaceTable } from './placeTable';
import { Ranking } from './ranking';
import { Surroundings } from './surroundings';

const MAX_PLACES_IN_VIEW = 48;
/** The work grows with the square of the words, and no place needs more. */
const MAX_QUERY_WORDS = 10;
const POSTCODE = /^\d{4,}$/;
const HINTS = { en: { near: 'near', region: 'region' }, de: { near: 'bei', region: 'Region' } };

export interface Town extends LatLng {
  name: string;
  countryCode: string;
  population: number;
}

/** The world's districts, towns, regions and countries, in memory. */
export class Gazetteer {
  private readonly places: PlaceTable;
  private readonly matcher: Matcher;
  private readonly surroundings: Surroundings;

  constructor({ places, nameIndex, containerIndex }: GazetteerData) {
    this.places = new PlaceTable(places);
    this.matcher = new Matcher(
      this.places,
      new NameIndex(nameIndex),
      new NameIndex(containerIndex),
    );
    this.surroundings = new Surroundings(this.places);
  }

  /** The places that a typed text may mean, best first. */
  search(query: GeocodeQuery): Place[] {
    const words = keyWords(query.q)
      .filter((word) => !POSTCODE.test(word))
      .slice(0, MAX_QUERY_WORDS);
    if (words.length === 0) return [];
    const ranking = new Ranking(this.places, query);
    this.matcher.match(words, ranking.add);
    if (ranking.placeIds.length === 0) this.matcher.matchCityAlone(words, ranking.add);
    return this.describeApart(ranking.placeIds, query.lang);
  }

  /** The district and city, or the town, at a position. */
  label(position: LatLng, lang: Language): PlaceLabel {
    return this.surroundings.label(position, lang);
  }

  /** The towns and districts worth naming on a map of this box, most important first. */
  inView({ bbox, lang }: PlacesInViewQuery): Place[] {
    const { places } = this;
    return places.settlementsIn(bbox, MAX_PLACES_IN_VIEW).map((id) => places.describe(id, lang));
  }

  /** Every town, most important first. Districts are left out, so nobody is counted twice. */
  *towns(): Generator<Town> {
    const { places } = this;
    for (let id = 0; id < places.count; id++) {
      if (places.kind(id) !== 'town') continue;
      yield {
        name: places.name(id, 'en'),
        countryCode: places.countryCode(id),
        population: places.population(id),
        ...places.position(id),
      };
    }
  }

  /** Tells namesakes apart: "Salzburg (Region)" beside its capital, "bei Passau, Bayern". */
  private describeApart(ids: number[], lang: Language): Place[] {
    const { places } = this;
    const rows = ids.map((id) => ({ id, place: places.describe(id, lang) }));
    return rows.map(({ id, place }) => {
      const { name, region, countryCode } = place;
      const namesakes = rows.filter(
        (other) =>
          other.id !== id && other.place.name === name && other.place.countryCode === countryCode,
      );
      if (namesakes.some((other) => places.ancestor(other.id, 'region') === id && other.id < id)) {
        return { ...place, name: `${name} (${HINTS[lang].region})` };
      }
      const needsHint =
        places.isSettlement(id) && namesakes.some((other) => other.place.region === region);
      const neighbour = needsHint ? this.surroundings.largerNeighbour(id) : undefined;
      if (neighbour === undefined) return place;
      const hint = `${HINTS[lang].near} ${places.name(neighbour, lang)}`;
      return { ...place, region: region ? `${hint}, ${region}` : hint };
    });
  }
}

let loaded: Promise<Gazetteer> | undefined;

/** Loads the bundled data, once for each process. */
export function loadGazetteer(): Promise<Gazetteer> {
  return (loaded ??= readDataFile().then((data) => new Gazetteer(data)));
}
