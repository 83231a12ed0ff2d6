import { shouldRedrawHeading, smoothHeading } from '@core/follow/heading';

const SMOOTHING_INTERVAL_MS = 100;

interface HeadingTracker {
  setCompassHeading: (headingDeg: number) => void;
  /** Has no effect once the compass has reported a heading. */
  setCourse: (courseDeg: number | null) => void;
  /** Cancels smoothing in progress. The next compass heading resumes it. */
  pauseSmoothing: () => void;
}

/**
 * Smoothing is driven by a timer rather than by the samples, because a compass emits no sample once
 * the phone stops turning. The timer runs only until the heading has converged.
 */
export function createHeadingTracker(
  onChange: (headingDeg: number | null) => void,
): HeadingTracker {
  let compass: { sampleDeg: number; smoothedDeg: number } | null = null;
  let drawnDeg: number | null = null;
  let smoothingTimer: ReturnType<typeof setTimeout> | undefined;

  function drawHeading(headingDeg: number | null): void {
    if (!shouldRedrawHeading(drawnDeg, headingDeg)) return;
    drawnDeg = headingDeg;
    onChange(headingDeg);
  }

  function pauseSmoothing(): void {
    clearTimeout(smoothingTimer);
    smoothingTimer = undefined;
  }

  function stepSmoothing(): void {
    pauseSmoothing();
    if (compass === null) return;
    compass.smoothedDeg = smoothHeading(compass.smoothedDeg, compass.sampleDeg);
    if (compass.smoothedDeg !== compass.sampleDeg) {
      smoothingTimer = setTimeout(stepSmoothing, SMOOTHING_INTERVAL_MS);
    }
    drawHeading(compass.smoothedDeg);
  }

  return {
    setCompassHeading(sampleDeg) {
      if (!Number.isFinite(sampleDeg)) return;
      compass = { sampleDeg, smoothedDeg: compass?.smoothedDeg ?? sampleDeg };
      if (smoothingTimer === undefined) stepSmoothing();
    },
    setCourse(courseDeg) {
      if (compass === null) drawHeading(courseDeg);
    },
    pauseSmoothing,
  };
}
