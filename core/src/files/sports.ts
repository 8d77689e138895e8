import type { OtherSport } from '../runs';
import { foldedWords } from '../text';

export type Sport = 'running' | OtherSport;

/** Strava's numbers in a GPX `<type>`. */
const STRAVA_SPORTS: Record<string, Sport> = {
  1: 'cycling',
  2: 'skiing',
  3: 'skiing',
  4: 'hiking',
  5: 'other',
  6: 'other',
  7: 'skiing',
  8: 'other',
  9: 'running',
  10: 'walking',
  16: 'swimming',
  17: 'cycling',
  18: 'cycling',
};

/** Matched against whole words, first hit first: "ski run" is skiing, "run/walk" a run. */
const SPORT_WORDS: [Sport, string][] = [
  ['other', 'motor\\w*|horse\\w*|wheelchair|(water|jet) ?ski(ing)?|(roller|inline|ice) ?skat\\w+'],
  ['skiing', '(alpine|nordic|backcountry|roller)?ski(ing|fahren|tour(ing)?)?|\\w*langlauf\\w*'],
  ['running', '(trail)?run(ning)?|jog(ging|gen)?|\\w*lauf(en)?|orienteering'],
  [
    'cycling',
    '\\w*(cycl(e|ing)|bik(e|ing))|cyclocross|(gravel|virtual|ebike)?ride|mtb|(renn|fahr)?rad(fahren|tour)?',
  ],
  ['hiking', 'hik(e|ing)|trekking|mountaineering|snowshoe(ing)?|wander(n|ung)'],
  ['walking', 'walk(ing)?|gehen|spazier\\w+'],
  ['swimming', 'swim(ming)?|schwimmen'],
  [
    'other',
    'row(ing)?|kayak\\w*|canoe\\w*|paddl\\w+|sail(ing)?|boat(ing)?|\\w*surf\\w*|skat\\w+|snowboard\\w*|' +
      'snowmobil\\w+|golf|climb(ing)?|driv(e|ing)|car|fly(ing)?|flight|\\w*gliding|soccer|football|' +
      'tennis|equestrian|yoga|elliptical|transition',
  ],
];
const SPORT_PATTERNS = SPORT_WORDS.map(
  ([sport, words]) => [sport, new RegExp(`\\b(${words})\\b`)] as const,
);

/** The sport in free text such as `trail_running` or `EBikeRide`, if we recognise one. */
export function sportNamed(name: string): Sport | undefined {
  const words = foldedWords(name.slice(0, 80).replace(/([a-z])([A-Z])/g, '$1 $2')).join(' ');
  if (/^\d+$/.test(words)) return STRAVA_SPORTS[words];
  return SPORT_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0];
}

/** Strava's "Morning Ride" and Runkeeper's "Cycling 8/31/19 12:35 pm". */
const MADE_UP_TITLE =
  /^(?:Morning|Lunch|Afternoon|Evening|Night) ((?:[\w-]+ ){0,2}Ride|Walk|Hike|Swim)$|^(Cycling|Mountain Biking|Walking|Hiking|Swimming) \d+[/.-]\d+[/.-]\d+ \d+:\d\d/;

/** Only a title that an app made up counts, as a runner's own may well be "Bike path". */
export function otherSportInTitle(title: string): Sport | undefined {
  const [, byStrava, byRunkeeper] = MADE_UP_TITLE.exec(title) ?? [];
  return sportNamed(byStrava ?? byRunkeeper ?? '');
}
