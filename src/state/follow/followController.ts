import type { StoreApi } from 'zustand/vanilla';

import type { RouteModel } from '@core/route/routeModel';
import type { Settings } from '@core/settings/settings';
import type { LocationAccess } from '@services/locationSource';
import type { NotificationAccess } from '@services/notifier';
import type { Services } from '@services/services';

import type { AlertServices } from './alertOutput';
import {
  createFollowResources,
  getBackgroundAlertStatus,
  hasGpsFailed,
  requestResources,
} from './followResources';
import { type FollowState, IDLE_SNAPSHOT } from './followState';
import { type SessionController, startSession } from './sessionController';
import { createWatchdog } from './watchdog';

export type FollowServices = AlertServices &
  Pick<Services, 'compass' | 'locationSource' | 'systemActions'>;

interface FollowController {
  /** Returns null outside Follow. */
  getActiveSession: () => SessionController | null;
  startFollowing: (routeId: string, model: RouteModel) => void;
  stopFollowing: () => void;
  /** Acquires and releases resources until they match the state and the settings. */
  synchronizeResources: () => void;
  /** Reads both permissions again, and retries whatever has failed to start. */
  refreshAccess: () => void;
  applyLocationAccess: (pendingAccess: Promise<LocationAccess>) => Promise<void>;
  applyNotificationAccess: (pendingAccess: Promise<NotificationAccess>) => Promise<void>;
}

/** Owns the lifecycle of Follow. It outlives a session, so that a new start waits for the last Stop. */
export function createFollowController(
  services: FollowServices,
  { getState, setState }: StoreApi<FollowState>,
  getSettings: () => Settings,
): FollowController {
  const { appLifecycle, locationSource, logger, notifier } = services;
  const watchdog = createWatchdog(services);
  let activeSession: SessionController | null = null;

  const resources = createFollowResources(services, {
    onFixes: (fixes) => activeSession?.handleFixes(fixes),
    onHeading: (headingDeg) => activeSession?.handleHeading(headingDeg),
    onAccessPoll: () => void applyLocationAccess(locationSource.getAccess()),
    onSettled: () => updateState({ hasStartFailed: hasGpsFailed(resources) }),
  });

  function updateState(patch: Partial<FollowState>): void {
    setState(patch);
    synchronizeResources();
  }

  function synchronizeResources(): void {
    const state = getState();
    requestResources(resources, state, getSettings(), appLifecycle.isForeground());
    const backgroundAlertStatus = getBackgroundAlertStatus(resources, state, getSettings());
    if (backgroundAlertStatus === state.backgroundAlertStatus) return;
    setState({ backgroundAlertStatus });
    // After any change that the hiker did not choose, the watchdog stays scheduled and reports it.
    if (getSettings().backgroundAlerts) postponeWatchdog();
    else watchdog.cancelNotification();
  }

  function postponeWatchdog(): void {
    const { routeId, backgroundAlertStatus } = getState();
    // The task fails if the screen is locked before it has started, and the hiker cannot see that.
    const isWatched = backgroundAlertStatus === 'active' || backgroundAlertStatus === 'failed';
    if (routeId !== null && isWatched) watchdog.postponeNotification(routeId, getSettings());
  }

  async function applyLocationAccess(pendingAccess: Promise<LocationAccess>): Promise<void> {
    try {
      const locationAccess = await pendingAccess;
      if (activeSession) updateState({ locationAccess, hasStartFailed: false });
      resources.fixWatcher.retry();
    } catch (error) {
      logger.logError('Failed to read locationAccess', error);
      if (activeSession && getState().locationAccess !== 'granted') {
        updateState({ hasStartFailed: true });
      }
    }
  }

  async function applyNotificationAccess(
    pendingAccess: Promise<NotificationAccess>,
  ): Promise<void> {
    try {
      setState({ notificationAccess: await pendingAccess });
    } catch (error) {
      logger.logError('Failed to read notificationAccess', error);
    }
    resources.backgroundTask.retry();
    synchronizeResources();
  }

  function refreshAccess(): void {
    void applyNotificationAccess(notifier.getAccess());
    if (activeSession) void applyLocationAccess(locationSource.getAccess());
  }

  return {
    getActiveSession: () => activeSession,
    startFollowing(routeId, model) {
      const { orientation, backgroundAlerts, shouldOfferBackgroundAlerts } = getSettings();
      // A process that was killed while following has left its watchdog behind.
      watchdog.cancelNotification();
      activeSession = startSession(services, {
        routeId,
        model,
        getSettings,
        onRedraw: updateState,
        onUsableFix: postponeWatchdog,
      });
      updateState({
        routeId,
        model,
        session: activeSession.getSession(),
        orientation,
        isBackgroundOfferPending: !backgroundAlerts && shouldOfferBackgroundAlerts,
      });
      refreshAccess();
    },
    stopFollowing() {
      activeSession?.stopSession();
      activeSession = null;
      watchdog.cancelNotification();
      updateState(IDLE_SNAPSHOT);
    },
    synchronizeResources,
    refreshAccess,
    applyLocationAccess,
    applyNotificationAccess,
  };
}
