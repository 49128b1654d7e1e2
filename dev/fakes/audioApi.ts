import type { VolumeLevel, VolumeStream } from '../../src/domain/deviceState';
import { clamp } from '../../src/domain/math';
import type { Device } from '../../src/services/device';
import type { PhoneState } from './phoneState';

/** Not the app's own five bands, so that tests exercise the interpolation. */
const EQUALIZER_LAYOUT = {
  centerFrequenciesHz: [60, 120, 230, 910, 3600, 14000],
  minGainDb: -15,
  maxGainDb: 15,
};

export function getIndexKey(state: PhoneState, stream: VolumeStream) {
  return stream === 'media' ? state.routedOutputId : stream;
}

export function readVolume(state: PhoneState, stream: VolumeStream): VolumeLevel {
  return {
    index: state.indices[getIndexKey(state, stream)],
    minIndex: stream === 'call' ? 1 : 0,
    maxIndex: { media: state.mediaMaxIndex, call: 5, notification: 7 }[stream],
    outputId: state.outputId,
    isHeadphones: state.outputId === 'headphones',
    isOutputSettled: state.outputId === state.routedOutputId,
  };
}

export function createAudioApi(state: PhoneState, scheduleVolumeEvent: () => void) {
  const { faults } = state;
  return {
    getVolume: (stream) => readVolume(state, stream),
    setVolume(stream, pct) {
      const { minIndex, maxIndex } = readVolume(state, stream);
      const isRefused = stream === 'notification' && faults.isDoNotDisturbOn;
      if (!isRefused && !faults.ignoresVolumeWrites) {
        const index = clamp(Math.round((pct / 100) * maxIndex), minIndex, maxIndex);
        state.indices[getIndexKey(state, stream)] = index;
        state.volumeWrites.push({ stream, outputId: state.routedOutputId, index });
        scheduleVolumeEvent();
      }
      return readVolume(state, stream);
    },
    getAudioState: () => ({ isMediaPlaying: state.isMediaPlaying, isInCall: state.isInCall }),
    setBoost(pct) {
      state.callCounts.setBoost += 1;
      const isRefused = faults.refusesBoost && pct > 100;
      state.boostPct = isRefused ? 100 : pct;
      return isRefused ? 'refused' : 'applied';
    },
    getEqualizerLayout: () => (faults.refusesEqualizer ? null : EQUALIZER_LAYOUT),
    setEq(bands) {
      state.callCounts.setEq += 1;
      const isRefused = faults.refusesEqualizer && bands.length > 0;
      state.equalizerBands = isRefused ? [] : bands;
      return isRefused ? 'refused' : 'applied';
    },
    toggleVibrateMode() {
      if (faults.isDoNotDisturbOn) return 'refused';
      state.isVibrateOn = !state.isVibrateOn;
      return state.isVibrateOn ? 'vibrate' : 'normal';
    },
  } satisfies Partial<Device>;
}
