import type {
  GeocodeQuery,
  Language,
  Place,
  PlaceLabel,
  PlacesInViewQuery,
} from '@running-routes/core/contract';
import { bboxContains, type LatLng } from '@running-routes/core/geo';
import { readDataFile, type GazetteerData } from './dataFile';
import { Matcher } from './matching';
import { keyWords, NameIndex } from './nameIndex';
import { PlaceTable } from './placeTable';
import { Ranking } from './ranking';
import { Surroundings } from './surroundings';

const MAX_PLACES_IN_VIEW = 48;
/** The work grows with the square of the words, and no place needs more. */
const MAX_QUERY_WORDS = 10;
const NEAR: Record<Language, string> = { en: 'near', de: 'bei' };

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
  search({ q, lang, lat, lng }: GeocodeQuery): Place[] {
    const words = keyWords(q).slice(0, MAX_QUERY_WORDS);
    if (words.length === 0) return [];
    const near = lat === undefined || lng === undefined ? undefined : { lat, lng };
    const ranking = new Ranking(this.places, near);
    this.matcher.match(words, ranking.add);
    return this.describeApart(ranking.placeIds, lang);
  }

  /** The district and city, or the town, at a position. */
  label(position: LatLng, lang: Language): PlaceLabel {
    return this.surroundings.label(position, lang);
  }

  /** The towns and districts worth naming on a map of this box, most important first. */
  inView({ bbox, lang }: PlacesInViewQuery): Place[] {
    const { places } = this;
    const found: Place[] = [];
    for (let id = 0; id < places.count && found.length < MAX_PLACES_IN_VIEW; id++) {
      if (bboxContains(bbox, places.position(id)) && places.isSettlement(id)) {
        found.push(places.describe(id, lang));
      }
    }
    return found;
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

  /** Namesakes in one region are told apart by a larger town: "bei Passau, Bayern". */
  private describeApart(ids: number[], lang: Language): Place[] {
    const described = ids.map((id) => ({ id, place: this.places.describe(id, lang) }));
    const rowOf = ({ name, region, country }: Place): string => [name, region, country].join();
    return described.map(({ id, place }) => {
      const namesakes = described.filter((other) => rowOf(other.place) === rowOf(place));
      const neighbour = namesakes.length > 1 ? this.surroundings.largerNeighbour(id) : undefined;
      if (neighbour === undefined) return place;
      const hint = `${NEAR[lang]} ${this.places.name(neighbour, lang)}`;
      return { ...place, region: place.region ? `${hint}, ${place.region}` : hint };
    });
  }
}

let loaded: Promise<Gazetteer> | undefined;

/** Loads the bundled data, once for each process. */
export function loadGazetteer(): Promise<Gazetteer> {
  return (loaded ??= readDataFile().then((data) => new Gazetteer(data)));
}
