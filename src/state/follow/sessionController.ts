import type { Fix } from '@core/follow/fix';
import { getCourseDeg } from '@core/follow/heading';
import { shouldRedrawSession } from '@core/follow/redraw';
import type { FollowSession } from '@core/follow/session';
import {
  createFollowSession,
  type FollowEvent,
  getNextDeadlineMs,
  reduceFollowSession,
} from '@core/follow/sessionReducer';
import type { RouteModel } from '@core/route/routeModel';
import type { Settings } from '@core/settings/settings';

import { type AlertServices, createAlertOutput } from './alertOutput';
import type { FollowSnapshot } from './followState';
import { createHeadingTracker } from './headingTracker';

interface SessionOptions {
  routeId: string;
  model: RouteModel;
  getSettings: () => Settings;
  /** Receives what the screen has to draw. Never called in the background or after `stop`. */
  onRedraw: (patch: Partial<FollowSnapshot>) => void;
  onUsableFix: () => void;
}

export interface SessionController {
  /** Returns the current session, which can be newer than the one drawn. */
  getSession: () => FollowSession;
  dispatchEvent: (event: FollowEvent) => void;
  handleFixes: (fixes: Fix[]) => void;
  handleHeading: (headingDeg: number) => void;
  handleForegroundChange: (isForeground: boolean) => void;
  /** `reversedModel` is the followed route in the opposite direction. */
  reverseSession: (reversedModel: RouteModel) => void;
  stopSession: () => void;
}

/** Runs one session from start to Stop: feeds the reducer, raises its alerts and reports redraws. */
export function startSession(services: AlertServices, options: SessionOptions): SessionController {
  const { routeId, getSettings, onRedraw, onUsableFix } = options;
  const alertOutput = createAlertOutput(services);
  const headingTracker = createHeadingTracker((headingDeg) => onRedraw({ headingDeg }));
  let { model } = options;
  let session = createFollowSession(routeId, Date.now());
  let drawnSession: FollowSession | null = session;
  let tickTimer: ReturnType<typeof setTimeout> | undefined;

  function isVisible(): boolean {
    return session.state !== 'stopped' && services.appLifecycle.isForeground();
  }

  function dispatchEvent(event: FollowEvent): void {
    const settings = getSettings();
    const previous = session;
    const transition = reduceFollowSession(previous, event, { ...settings, route: model });
    session = transition.session;

    // Alerts come first, so that an error while drawing cannot suppress one.
    for (const alert of transition.alerts) void alertOutput.raiseAlert(alert, session, settings);
    if (session.lastUsableFix !== previous.lastUsableFix) onUsableFix();
    scheduleTick();
    if (isVisible()) drawSession(settings);
  }

  function dispatchTick(): void {
    dispatchEvent({ type: 'tick', nowMs: Date.now() });
  }

  function scheduleTick(): void {
    clearTimeout(tickTimer);
    const deadlineMs = isVisible() ? getNextDeadlineMs(session) : null;
    if (deadlineMs !== null) tickTimer = setTimeout(dispatchTick, deadlineMs - Date.now());
  }

  function drawSession({ gpsMode }: Settings): void {
    if (drawnSession === null || shouldRedrawSession(drawnSession, session, gpsMode)) {
      drawnSession = session;
      onRedraw({ model, session });
    }
    headingTracker.setCourse(getCourseDeg(session));
  }

  scheduleTick();

  return {
    getSession: () => session,
    dispatchEvent,
    handleFixes: (fixes) => dispatchEvent({ type: 'fixes', nowMs: Date.now(), fixes }),
    handleHeading(headingDeg) {
      if (isVisible()) headingTracker.setCompassHeading(headingDeg);
    },
    handleForegroundChange(isForeground) {
      if (!isForeground) headingTracker.pauseSmoothing();
      drawnSession = null;
      dispatchTick();
    },
    reverseSession(reversedModel) {
      model = reversedModel;
      drawnSession = null;
      dispatchEvent({ type: 'reverse' });
    },
    stopSession() {
      dispatchEvent({ type: 'stop' });
      headingTracker.pauseSmoothing();
      alertOutput.releaseAlerts();
    },
  };
}
