import type { FollowSession } from '@core/follow/session';
import type { FollowAlert } from '@core/follow/sessionReducer';
import type { Settings } from '@core/settings/settings';
import type { Services } from '@services/services';

import { createArrivalContent, createOffRouteContent } from './notificationText';

export type AlertServices = Pick<Services, 'alertPlayer' | 'appLifecycle' | 'logger' | 'notifier'>;

interface AlertOutput {
  /** Never rejects. */
  raiseAlert: (alert: FollowAlert, session: FollowSession, settings: Settings) => Promise<void>;
  /** Stops the sound and removes the notifications, including those still being raised. */
  releaseAlerts: () => void;
}

/** Sends an alert to the speaker in the foreground, and to a notification in the background. */
export function createAlertOutput({
  alertPlayer,
  appLifecycle,
  logger,
  notifier,
}: AlertServices): AlertOutput {
  let isReleased = false;

  async function raiseOffRouteAlert(
    session: FollowSession,
    { sound, vibration, units }: Settings,
  ): Promise<void> {
    const signals = { sound, vibration };
    if (appLifecycle.isForeground()) return alertPlayer.playOffRouteAlert(signals);
    try {
      await notifier.presentOffRouteAlert(createOffRouteContent(session, units), signals);
    } catch (error) {
      logger.logError('Failed to present the offRoute notification; using alertPlayer', error);
      if (!isReleased) await alertPlayer.playOffRouteAlert(signals);
    }
  }

  async function confirmRejoin({ vibration }: Settings): Promise<void> {
    await Promise.all([
      notifier.cancelNotification('offRoute'),
      vibration ? alertPlayer.playRejoinHaptic() : Promise.resolve(),
    ]);
  }

  async function announceArrival({ routeId }: FollowSession): Promise<void> {
    if (!appLifecycle.isForeground()) await notifier.presentArrival(createArrivalContent(routeId));
  }

  function sendAlert(
    alert: FollowAlert,
    session: FollowSession,
    settings: Settings,
  ): Promise<void> {
    switch (alert) {
      case 'offRoute':
        return raiseOffRouteAlert(session, settings);
      case 'rejoin':
        return confirmRejoin(settings);
      case 'arrival':
        return announceArrival(session);
    }
  }

  function releaseAlerts(): void {
    isReleased = true;
    Promise.all([
      alertPlayer.release(),
      notifier.cancelNotification('offRoute'),
      notifier.cancelNotification('arrival'),
    ]).catch((error: unknown) => logger.logError('Failed to release the alerts', error));
  }

  return {
    async raiseAlert(alert, session, settings) {
      try {
        await sendAlert(alert, session, settings);
      } catch (error) {
        logger.logError(`Failed to raise the ${alert} alert`, error);
      }
      if (isReleased) releaseAlerts();
    },
    releaseAlerts,
  };
}
