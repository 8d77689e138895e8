import type { Language } from '@running-routes/core/contract';

export interface Sample {
  title: string;
  start: [lat: number, lng: number];
  /** Chosen to lead away from the nearest river or lake. */
  bearing: number;
  km: number;
  ascentPerKm: number;
  isLoop: boolean;
  /** One digit for each rating. */
  stars: string;
  description: string;
}

/** One more than the most ratings that a sample has, since nobody rates their own. */
export const SAMPLE_RUNNERS =
  'Mara Jonas Inês Tom Aylin Felix Sofia Noah Lena Ravi Clara Mateus'.split(' ');

type Row = [string, Sample['start'], number, number, number, 'loop' | 'one way', string, string];

// Title, start, bearing, km, ascent per km, shape, stars, description.
// prettier-ignore
const IN_GERMAN: Row[] = [
  // Hamburg
  ['Ottenser Feierabendrunde', [53.5535, 9.9285], 340, 5.2, 5, 'loop', '5454455', 'Ruhige Nebenstraßen, abends gut beleuchtet.'],
  ['Volkspark-Runde', [53.5745, 9.9065], 330, 6.4, 14, 'loop', '55545554555', 'Weiche Waldwege und ein paar kurze Anstiege.'],
  ['Altonaer Mittagspause', [53.5545, 9.9445], 20, 3.1, 4, 'loop', '434', 'Kurz und flach, passt zwischen zwei Termine.'],
  ['Planten un Blomen', [53.5575, 9.9775], 330, 4.3, 6, 'loop', '545445', 'Am schönsten früh, bevor die Spaziergänger kommen.'],
  ['Jenischpark-Hügel', [53.5515, 9.8665], 0, 7.8, 18, 'loop', '55455', 'Wellig, mit Wiesen und alten Bäumen.'],
  ['Blankeneser Treppen', [53.5665, 9.8105], 10, 8.6, 34, 'loop', '55534', 'Viele Stufen. Gutes Bergtraining für Flachländer.'],
  ['Stadtpark Tempo', [53.5935, 10.0105], 45, 5, 3, 'loop', '44545434', 'Breite Wege, ideal für Intervalle.'],
  ['Eimsbüttel kreuz und quer', [53.5695, 9.9555], 350, 10.2, 5, 'loop', '4435', 'Altbauten, Kanäle und leider einige Ampeln.'],
  ['Niendorfer Gehege', [53.6075, 9.9395], 330, 12.1, 7, 'loop', '545', 'Schattig im Sommer, nach Regen matschig.'],
  ['Langer Sonntagslauf', [53.5675, 9.9215], 325, 21.1, 8, 'loop', '4554', 'Halbmarathon durch den Westen. Wasser mitnehmen.'],
  ['Von Altona nach Stellingen', [53.5565, 9.9355], 0, 6.7, 4, 'one way', '33', 'Zurück geht es mit der S-Bahn.'],
  ['Bahrenfeld bis Osdorf', [53.5655, 9.9105], 285, 8.9, 11, 'one way', '', 'Gleichmäßig und wenig Verkehr.'],
  ['Schanzenpark-Schleife', [53.5635, 9.9665], 345, 2.6, 12, 'loop', '5', 'Eine kleine Runde zum Einlaufen.'],
  ['Othmarscher Villenrunde', [53.5545, 9.8905], 350, 9.4, 9, 'loop', '', 'Alleen und stille Straßen.'],
  // Berlin
  ['Tiergarten-Runde', [52.5145, 13.3745], 265, 6.1, 3, 'loop', '554554545', 'Mitten in der Stadt und trotzdem grün.'],
  ['Tempelhofer Feld', [52.4745, 13.4175], 270, 6.5, 2, 'loop', '4544534', 'Kein Schatten, viel Wind, viel Himmel.'],
  ['Friedrichshainer Bunkerberge', [52.5265, 13.4275], 50, 4.2, 21, 'loop', '443', 'Kurze, knackige Anstiege.'],
  ['Prenzlauer Berg bis Pankow', [52.5405, 13.4045], 5, 7.5, 5, 'one way', '', 'Vom Mauerpark nach Norden.'],
  // München
  ['Englischer Garten', [48.1445, 11.5865], 30, 8.3, 3, 'loop', '5555455545', 'Kieswege, Bäche und am Ende ein Biergarten.'],
  ['Olympiaberg-Runde', [48.1685, 11.5575], 280, 5.4, 26, 'loop', '5445', 'Bei Föhn sieht man oben die Alpen.'],
  ['Nymphenburger Runde', [48.1585, 11.5075], 265, 6.9, 4, 'loop', '454', 'Flach und still. Der Park schließt abends.'],
  ['Von Sendling nach Solln', [48.1185, 11.5405], 205, 10.6, 7, 'one way', '4', 'Steigt kaum merklich, aber stetig.'],
];

// prettier-ignore
const IN_ENGLISH: Row[] = [
  // Lisbon
  ['Monsanto forest loop', [38.7305, -9.1745], 275, 8.2, 31, 'loop', '55554555545', 'Shaded trails with long climbs and views of the bridge.'],
  ['Eduardo VII and Gulbenkian', [38.7265, -9.1505], 345, 5.6, 17, 'loop', '5445454', 'Up through the park, then gardens and wide pavements.'],
  ['Estrela morning loop', [38.7145, -9.1595], 335, 6.3, 22, 'loop', '45544', 'Quiet before eight. The cobbles are slippery when wet.'],
  ['Campo Grande laps', [38.7505, -9.1495], 340, 7.4, 6, 'loop', '454445', 'As flat as Lisbon gets, with water fountains.'],
  ['Graça viewpoints', [38.7185, -9.1335], 350, 4.4, 38, 'loop', '5535', 'Stairs, more stairs and the best views in town.'],
  ['Belém to Benfica', [38.7025, -9.2055], 10, 7.9, 19, 'one way', '443', 'Climbs away from the river. Take the train back.'],
  ['Bela Vista loop', [38.7455, -9.1275], 335, 9.1, 16, 'loop', '3433', 'Open parkland with little shade at noon.'],
  ['Seven hills long run', [38.7215, -9.1455], 325, 16.5, 27, 'loop', '545', 'A hard one. Start early in summer.'],
  ['Alvalade easy loop', [38.7535, -9.1435], 0, 3.5, 5, 'loop', '', 'Tree-lined streets for a recovery day.'],
  // London
  ['Hyde Park circuit', [51.5085, -0.1545], 270, 7, 5, 'loop', '554545545', 'Wide paths, busy at weekends.'],
  ["Regent's Park and Primrose Hill", [51.5245, -0.1515], 335, 5.8, 12, 'loop', '54455', 'Flat but for one hill, which earns you the skyline.'],
  ['Hampstead Heath trails', [51.5565, -0.1625], 340, 9.6, 28, 'loop', '5554', 'Bring trail shoes from October to April.'],
  ['Victoria Park to Clapton', [51.5345, -0.0455], 345, 4.8, 4, 'one way', '', 'An easy commute.'],
  // New York
  ['Central Park south loop', [40.7685, -73.9785], 29, 4.6, 13, 'loop', '5554555455', 'Rolling and free of cars.'],
  ['Prospect Park loop', [40.6715, -73.9695], 175, 5.4, 11, 'loop', '545445', 'One long climb at the end.'],
  ['Forest Park trails', [40.7065, -73.8385], 255, 8.8, 15, 'loop', '44', 'Soft ground under old oaks.'],
  ['Across Brooklyn', [40.6815, -73.9635], 105, 11.3, 4, 'one way', '34', 'Many crossings, so best on a Sunday morning.'],
];

function toSample([
  title,
  start,
  bearing,
  km,
  ascentPerKm,
  shape,
  stars,
  description,
]: Row): Sample {
  return { title, start, bearing, km, ascentPerKm, isLoop: shape === 'loop', stars, description };
}

export const SAMPLES: (Sample & { lang: Language })[] = [
  ...IN_GERMAN.map((row) => ({ ...toSample(row), lang: 'de' as const })),
  ...IN_ENGLISH.map((row) => ({ ...toSample(row), lang: 'en' as const })),
];
