import {
  CUES,
  TONE_SAMPLE_RATE,
  synthesiseTone
} from '@shooting/domain/timer/tones';

const HEADER_BYTES = 44;
const SAMPLE_BYTES = 2;

/** 16-bit mono PCM. */
function toWave(samples: readonly number[]): Buffer {
  const wave = Buffer.alloc(HEADER_BYTES + samples.length * SAMPLE_BYTES);

  wave.write('RIFF', 0);
  wave.writeUInt32LE(wave.length - 8, 4);
  wave.write('WAVEfmt ', 8);
  wave.writeUInt32LE(16, 16);
  wave.writeUInt16LE(1, 20);
  wave.writeUInt16LE(1, 22);
  wave.writeUInt32LE(TONE_SAMPLE_RATE, 24);
  wave.writeUInt32LE(TONE_SAMPLE_RATE * SAMPLE_BYTES, 28);
  wave.writeUInt16LE(SAMPLE_BYTES, 32);
  wave.writeUInt16LE(SAMPLE_BYTES * 8, 34);
  wave.write('data', 36);
  wave.writeUInt32LE(wave.length - HEADER_BYTES, 40);
  samples.forEach((sample, at) =>
    wave.writeInt16LE(
      Math.round(sample * 0x7fff),
      HEADER_BYTES + at * SAMPLE_BYTES
    )
  );

  return wave;
}

export function toneFiles(): { file: URL; bytes: Buffer }[] {
  return CUES.map(cue => ({
    file: new URL(
      `../../../apps/mobile/assets/tones/${cue}.wav`,
      import.meta.url
    ),
    bytes: toWave(synthesiseTone(cue))
  }));
}
