import { router } from 'expo-router';
import { type PropsWithChildren, type ReactNode, useEffect } from 'react';
import { createPortal } from 'react-dom';
import { useWindowDimensions } from 'react-native';
import { type EdgeInsets, SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { useStores } from '@state/storeHooks';

import type { Automation } from './automation';
import { SystemOverlay } from './frame/SystemOverlay';
import { prepareHostPage } from './hostPage';
import { SimulatorPanel } from './panel/SimulatorPanel';
import { type Simulator, SimulatorContext } from './simulator';
import { useWalkDuringFollow } from '../walk/useWalkDuringFollow';

/** The safe areas of an iPhone 14, and of a first-generation iPhone SE for narrower windows. */
const REGULAR_INSETS: EdgeInsets = { top: 47, right: 0, bottom: 34, left: 0 };
const COMPACT_INSETS: EdgeInsets = { top: 20, right: 0, bottom: 0, left: 0 };
const MIN_REGULAR_WIDTH = 360;

const hostContainers = prepareHostPage();

type SimulatorShellProps = PropsWithChildren<{ simulator: Simulator }>;

/**
 * The app runs in an iframe, so that its window has a phone's size. This component surrounds the
 * app there, and renders the system's overlays and the panel into the host page.
 */
export function SimulatorShell({ simulator, children }: SimulatorShellProps): ReactNode {
  const appStores = useStores();
  const { width } = useWindowDimensions();
  useWalkDuringFollow(simulator.walkStore);

  useEffect(() => {
    window.parent.simulator = { ...simulator, appStores, router } satisfies Automation;
  }, [simulator, appStores]);

  return (
    <SafeAreaInsetsContext value={width < MIN_REGULAR_WIDTH ? COMPACT_INSETS : REGULAR_INSETS}>
      {children}
      <SimulatorContext value={simulator}>
        {createPortal(<SystemOverlay />, hostContainers.overlay)}
        {createPortal(<SimulatorPanel />, hostContainers.panel)}
      </SimulatorContext>
    </SafeAreaInsetsContext>
  );
}
