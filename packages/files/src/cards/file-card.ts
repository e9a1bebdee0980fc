import { DAY_MS } from '@shooting/domain/dates/plain-date';
import type { Discipline } from '@shooting/domain/disciplines/disciplines';
import type { FaceCode } from '@shooting/domain/disciplines/faces';
import { LIMITS } from '@shooting/domain/limits';
import { derivedId } from '@shooting/domain/schemas/derived-ids';
import { mapInSteps, type Steps } from '@shooting/domain/steps';
import { FileError, type FileProblem } from '../file-error';

/** The two halves of a match may be this far apart. */
export const MAX_HALF_INTERVAL_MS = 3 * DAY_MS;

export interface FileShot {
  value: number;
  hasDecimal: boolean;
  isX: boolean;
  isWarmup: boolean;
  xMm?: number;
  yMm?: number;
  /** What the range's clock read, as if that were UTC. */
  clockMs?: number;
}

export interface PlacedShot extends FileShot {
  seriesNo: number;
  index: number;
  stage?: number;
}

/** A part of an exercise that another file may hold by itself, such as one stage of a match. */
export interface FilePart {
  id: string;
  clockMs?: number;
  /** Grows with the part. */
  version: number;
  shotCount: number;
  placeShots(discipline: Discipline): PlacedShot[];
}

/** What tells a card from the others in its file. */
export interface CardLabel {
  /** Shown to pick a card by. It may be anyone's, so it is never stored with a session. */
  shooter?: string;
  startNumber?: number;
  lane?: number;
  exerciseName?: string;
}

/** One exercise by one shooter, as far as its file says. */
export interface FileCard extends CardLabel {
  /** The same in every file of its format that holds the exercise. */
  id: string;
  /** When it began, on the range's clock. */
  clockMs?: number;
  /** The date is that of the printout, or its year is a guess. */
  dateDoubt?: 'printed' | 'year';
  disciplineCode: string | null;
  /** Empty where the face is not known. */
  faces: FaceCode[];
  /** In firing order, sighters included. */
  shots: FileShot[];
  /** The sizes of the runs of shots whose order among themselves is not known. */
  unorderedRuns?: number[];
  isFinal?: boolean;
  hasHundredRingScores?: boolean;
  /** Without these the card is one part, whose series are counted off. */
  parts?: FilePart[];
  /** Shared by the exercises of one stay on a lane, which release 0.2 read as one card. */
  visitId?: string;
}

export interface RefusedCard extends CardLabel {
  problem: FileProblem;
}

export interface CardReading {
  cards: FileCard[];
  refused: RefusedCard[];
}

/** Reads each card by itself, so that a bad one blocks no other. With no good card, the file is refused. */
export function* readEachCard<Part>(
  parts: readonly Part[],
  readLabel: (part: Part) => CardLabel,
  readCard: (part: Part, label: CardLabel) => FileCard
): Steps<CardReading & { kind: 'cards' }> {
  const cards: FileCard[] = [];
  const refused: RefusedCard[] = [];

  yield* mapInSteps(parts, [1, 1], part => {
    const label = readLabel(part);

    try {
      const card = { ...label, ...readCard(part, label) };

      if (card.shots.length > LIMITS.shotsPerSession) {
        throw new FileError({ code: 'too-many-shots' });
      }

      if (card.shots.length > 0) {
        cards.push(card);
      }
    } catch (error) {
      if (!(error instanceof FileError)) {
        throw error;
      }

      refused.push({ ...label, problem: error.problem });
    }
  });

  if (cards.length === 0) {
    throw new FileError(refused[0]?.problem ?? { code: 'no-shots' });
  }

  return { kind: 'cards', cards, refused };
}

export function listScored<Each extends FileShot>(
  shots: readonly Each[]
): Each[] {
  return shots.filter(shot => !shot.isWarmup);
}

/** An id for a card that has none: two exercises never have the same shots. */
export function identifyShots(shots: readonly FileShot[]): string {
  return derivedId(
    shots.map(({ value, xMm, yMm }) => [value, xMm, yMm]).join(' ')
  );
}
