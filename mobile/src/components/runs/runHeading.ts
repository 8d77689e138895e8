import {
  localDateOf,
  type DownloadedRun,
  type RecordedRun,
  type Run,
} from '../../device/runStorage';
import type { Catalogue, Figures } from '../../i18n';
import type { Figure } from '../ui';

/** What the header of Run Detail says. */
export interface RunHeading {
  title: string;
  subtitle: string;
  figures: Figure[];
}

interface Wording {
  title: string;
  details: (string | null)[];
  figures: Figure[];
}

function ascentFigure({ elevationGainM }: Run, text: Catalogue, figures: Figures): Figure[] {
  if (elevationGainM === null) return [];
  return [{ label: text.common.elevationGain, value: figures.height(elevationGainM) }];
}

function wordRecording(run: RecordedRun, text: Catalogue, figures: Figures): Wording {
  const date = localDateOf(run);
  const pace = figures.pace(run);
  const timed = run.durationSec !== null &&
    pace !== null && [
      { label: text.runs.duration, value: figures.duration(run.durationSec) },
      { label: text.runs.pace, value: pace },
    ];
  const wording =
    run.startedAt === null
      ? {
          title: run.title ?? figures.distance(run.distanceM),
          details: [text.runs.added(figures.date(date, 'day'))],
        }
      : { title: figures.date(date, 'long'), details: [figures.time(date), run.title] };
  return { ...wording, figures: timed || ascentFigure(run, text, figures) };
}

function wordDownload(run: DownloadedRun, text: Catalogue, figures: Figures): Wording {
  const day = figures.date(localDateOf(run), 'day');
  return {
    title: run.title,
    details: [day, run.placeName, text.runs.by(run.ownerDisplayName)],
    figures: ascentFigure(run, text, figures),
  };
}

export function runHeading(run: Run, text: Catalogue, figures: Figures): RunHeading {
  const wording =
    run.source === 'recorded'
      ? wordRecording(run, text, figures)
      : wordDownload(run, text, figures);
  const details = [
    text.runs.sources[run.source],
    ...wording.details,
    run.isLoop && text.common.loop,
    run.isSample && text.common.sample,
  ];
  const distance = { label: text.common.distance, value: figures.distance(run.distanceM) };
  return {
    title: wording.title,
    subtitle: details.filter(Boolean).join(' · '),
    figures: [distance, ...wording.figures],
  };
}
