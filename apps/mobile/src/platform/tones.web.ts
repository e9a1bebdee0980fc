import { LATEST_CUE_MS } from '@shooting/domain/timer/cues';
import type { Cue } from '@shooting/domain/timer/programme';
import { TONE_SAMPLE_RATE, synthesiseTone } from '@shooting/domain/timer/tones';
import type { Tones } from '@/platform/tones.types';

let context: AudioContext | undefined;

function audioContext(): AudioContext {
  if (!context) {
    context = new AudioContext();
    // A browser lets sound start only once the page has been touched.
    window.addEventListener('pointerup', () => void context?.resume(), true);
  }

  return context;
}

/** Made on the spot, since a file could not be fetched offline. */
function sound(cue: Cue, output: AudioContext): void {
  const samples = synthesiseTone(cue);
  const source = output.createBufferSource();
  const buffer = output.createBuffer(1, samples.length, TONE_SAMPLE_RATE);

  buffer.getChannelData(0).set(samples);
  source.buffer = buffer;
  source.connect(output.destination);
  source.start();
}

export const tones: Tones = {
  prepare: () => void audioContext(),

  play(cue) {
    const output = audioContext();
    const dueAt = Date.now();

    output
      .resume()
      .then(() => {
        if (Date.now() - dueAt <= LATEST_CUE_MS) {
          sound(cue, output);
        }
      })
      .catch(console.warn);
  }
};
