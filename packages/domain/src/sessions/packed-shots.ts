import { hasPosition, type Shot } from './shot';

/**
 * Six columns of integers joined by dots: runs, flags, tenths below 10.9, x and y in 0.01 mm, and
 * milliseconds since the previous timed shot. A run is a series number, first index, stage plus one
 * and length. Each character holds five bits of a number; a sixth bit says that more follow.
 */
export type PackedShots = string;

const DIGITS =
  'ABCDEFGHIJKLMNOPQRSTUVWXYZabcdefghijklmnopqrstuvwxyz0123456789-_';
const DIGIT_VALUES = Int8Array.from({ length: 128 }, (_, code) =>
  DIGITS.indexOf(String.fromCharCode(code))
);
const MORE = 32;
const BEST_TENTHS = 109;
const FLAG = { x: 1, warmup: 2, decimal: 4, position: 8, time: 16 };

function encode(count: number): string {
  if (!Number.isSafeInteger(count) || count < 0) {
    throw new RangeError('A shot holds a number that is out of range.');
  }

  let text = '';
  let left = count;

  for (; left >= MORE; left = Math.floor(left / MORE)) {
    text += DIGITS.charAt(MORE + (left % MORE));
  }

  return text + DIGITS.charAt(left);
}

function encodeSigned(value: number): string {
  return encode(value < 0 ? -2 * value - 1 : 2 * value);
}

function continuesRun(previous: Shot, shot: Shot | undefined): boolean {
  return (
    shot?.seriesNo === previous.seriesNo &&
    shot.stage === previous.stage &&
    shot.index === previous.index + 1
  );
}

export function packShots(shots: readonly Shot[]): PackedShots {
  const column = { runs: '', flags: '', tenths: '', x: '', y: '', time: '' };
  let runLength = 0;
  let lastTime = 0;

  shots.forEach((shot, place) => {
    let flags =
      (shot.isX ? FLAG.x : 0) |
      (shot.isWarmup ? FLAG.warmup : 0) |
      (shot.hasDecimal ? FLAG.decimal : 0);

    if (hasPosition(shot)) {
      flags |= FLAG.position;
      column.x += encodeSigned(Math.round(shot.xMm * 100));
      column.y += encodeSigned(Math.round(shot.yMm * 100));
    }

    if (shot.firedAt !== undefined) {
      flags |= FLAG.time;
      column.time += encodeSigned(Math.round(shot.firedAt) - lastTime);
      lastTime = Math.round(shot.firedAt);
    }

    column.flags += encode(flags);
    column.tenths += encode(BEST_TENTHS - Math.round(shot.value * 10));
    runLength += 1;

    if (!continuesRun(shot, shots[place + 1])) {
      column.runs += [
        shot.seriesNo,
        shot.index - runLength + 1,
        (shot.stage ?? -1) + 1,
        runLength
      ]
        .map(encode)
        .join('');
      runLength = 0;
    }
  });

  return Object.values(column).join('.');
}

export const NO_SHOTS = packShots([]);

function throwDamaged(): never {
  throw new RangeError('The packed shots are damaged.');
}

function createColumnReader(text: string) {
  let at = 0;

  return {
    length: text.length,
    isDone: () => at === text.length,
    read(): number {
      let value = 0;

      for (let weight = 1; ; weight *= MORE) {
        const digit = DIGIT_VALUES[text.charCodeAt(at++)] as number;

        if (digit >= MORE) {
          value += (digit - MORE) * weight;
        } else {
          // Past the end, or past ASCII, there is no digit and this fails too.
          return digit >= 0 ? value + digit * weight : throwDamaged();
        }
      }
    }
  };
}

function decodeSigned(count: number): number {
  return count & 1 ? -(count + 1) / 2 : count / 2;
}

export function unpackShots(packed: PackedShots): Shot[] {
  const [runs, flags, tenths, x, y, time, extra] = packed
    .split('.')
    .map(createColumnReader);

  if (!runs || !flags || !tenths || !x || !y || !time || extra) {
    throwDamaged();
  }

  // Sized first, since `push` is slow on Hermes.
  const shots = new Array<Shot>(flags.length);
  let count = 0;
  let lastTime = 0;

  while (!runs.isDone()) {
    const seriesNo = runs.read();
    const firstIndex = runs.read();
    const stageNo = runs.read();
    const length = runs.read();

    for (let step = 0; step < length; step++) {
      const bits = flags.read();
      const isPositioned = bits & FLAG.position;

      shots[count++] = {
        seriesNo,
        index: firstIndex + step,
        value: (BEST_TENTHS - tenths.read()) / 10,
        hasDecimal: (bits & FLAG.decimal) > 0,
        isX: (bits & FLAG.x) > 0,
        isWarmup: (bits & FLAG.warmup) > 0,
        stage: stageNo ? stageNo - 1 : undefined,
        xMm: isPositioned ? decodeSigned(x.read()) / 100 : undefined,
        yMm: isPositioned ? decodeSigned(y.read()) / 100 : undefined,
        firedAt:
          bits & FLAG.time ? (lastTime += decodeSigned(time.read())) : undefined
      };
    }
  }

  // Damage after the last shot is still damage.
  for (const column of [tenths, x, y, time]) {
    while (!column.isDone()) {
      column.read();
    }
  }

  shots.length = count;

  return flags.isDone() ? shots : throwDamaged();
}

/** Without unpacking them: a shot's flags always fit one character. */
export function packedShotCount(packed: PackedShots): number {
  return packed.split('.', 2)[1]?.length ?? 0;
}
