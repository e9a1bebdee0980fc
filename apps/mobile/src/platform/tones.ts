import type { Cue } from '@shooting/domain/timer/programme';
import { CUES } from '@shooting/domain/timer/tones';
import {
  createAudioPlayer,
  setAudioModeAsync,
  type AudioPlayer
} from 'expo-audio';
import type { Tones } from '@/platform/tones.types';

const FILES: Record<Cue, number> = {
  load: require('../../assets/tones/load.wav'),
  attention: require('../../assets/tones/attention.wav'),
  start: require('../../assets/tones/start.wav'),
  warning: require('../../assets/tones/warning.wav'),
  stop: require('../../assets/tones/stop.wav')
};

const players: Partial<Record<Cue, AudioPlayer>> = {};

function getPlayer(cue: Cue): AudioPlayer {
  return (players[cue] ??= createAudioPlayer(FILES[cue], {
    keepAudioSessionActive: true
  }));
}

export const tones: Tones = {
  prepare() {
    // Phones are usually on silent at a range.
    setAudioModeAsync({
      playsInSilentMode: true,
      interruptionMode: 'mixWithOthers'
    }).catch(console.warn);
    CUES.forEach(getPlayer);
  },

  play(cue) {
    const player = getPlayer(cue);

    player
      .seekTo(0)
      .then(() => player.play())
      .catch(console.warn);
  }
};
