import { interpolate } from '@core/math';

const SAMPLE_RATE_HZ = 44_100;
const PEAK_AMPLITUDE = 0.95;

/** The bursts are synchronized with the three vibration pulses. */
const BURST_COUNT = 3;
const BURST_PERIOD_S = 0.65;

/**
 * A burst alternates between C7 and G7. Wind noise lies mostly below 1 kHz, while the ear and a
 * phone's speaker are both most efficient at 2 to 4 kHz.
 */
const NOTE_FREQUENCIES_HZ = [3136, 2093, 3136, 2093];
const NOTE_DURATION_S = 0.1;

/** Share of the octave below each note, for hikers who have lost their high-frequency hearing. */
const LOWER_OCTAVE_SHARE = 0.25;

/** Fade at each end of a note; prevents clicks. */
const FADE_DURATION_S = 0.006;

export function createAlertSound(): Buffer {
  return encodeWav(BURST_COUNT * BURST_PERIOD_S, computeAlertSample);
}

/** iOS vibrates only for a notification that has a sound, so a vibration-only alert plays this. */
export function createSilentSound(): Buffer {
  return encodeWav(0.1, () => 0);
}

/** Returns a 16-bit mono PCM WAV file. `computeSample` must stay within ±1. */
function encodeWav(durationS: number, computeSample: (timeS: number) => number): Buffer {
  const sampleCount = Math.round(durationS * SAMPLE_RATE_HZ);
  const data = Buffer.alloc(2 * sampleCount);
  for (let index = 0; index < sampleCount; index += 1) {
    data.writeInt16LE(Math.round(0x7fff * computeSample(index / SAMPLE_RATE_HZ)), 2 * index);
  }
  return Buffer.concat([createWavHeader(data.length), data]);
}

function computeAlertSample(timeS: number): number {
  const burstTimeS = timeS % BURST_PERIOD_S;
  const noteIndex = Math.floor(burstTimeS / NOTE_DURATION_S);
  if (noteIndex >= NOTE_FREQUENCIES_HZ.length) return 0;

  const noteTimeS = burstTimeS - noteIndex * NOTE_DURATION_S;
  const gain = Math.min(1, Math.min(noteTimeS, NOTE_DURATION_S - noteTimeS) / FADE_DURATION_S);
  const phaseRad = 2 * Math.PI * NOTE_FREQUENCIES_HZ[noteIndex] * noteTimeS;
  return (
    PEAK_AMPLITUDE *
    gain *
    interpolate(Math.sin(phaseRad), Math.sin(phaseRad / 2), LOWER_OCTAVE_SHARE)
  );
}

function createWavHeader(dataByteCount: number): Buffer {
  const header = Buffer.alloc(44);
  header.write('RIFF', 0);
  header.writeUInt32LE(header.length - 8 + dataByteCount, 4);
  header.write('WAVEfmt ', 8);
  header.writeUInt32LE(16, 16); // Format chunk size
  header.writeUInt16LE(1, 20); // Integer PCM
  header.writeUInt16LE(1, 22); // Channel count
  header.writeUInt32LE(SAMPLE_RATE_HZ, 24);
  header.writeUInt32LE(2 * SAMPLE_RATE_HZ, 28); // Bytes per second
  header.writeUInt16LE(2, 32); // Bytes per frame
  header.writeUInt16LE(16, 34); // Bits per sample
  header.write('data', 36);
  header.writeUInt32LE(dataByteCount, 40);
  return header;
}
