import './panel.css';
import './sections.css';
import './stage.css';
import type { NavigationContainerRefWithCurrent } from '@react-navigation/native';
import { createElement, type ReactElement } from 'react';
import { AppRegistry } from 'react-native';
import { createStore } from 'zustand/vanilla';
import type { StackRoutes } from '@/app/navigation/routes';
import { launch, type Launch } from '@/contexts/launch';
import type { CanvasCamera } from '@/dev/camera/canvasCamera';
import { takeOverLocation } from '@/dev/standIns/van';
import { DEPOT } from '@/dev/streets/grid';
import type { Device } from '@/services/device/types';
import type { Readable } from '@/services/store';
import { palette } from '@/theme/palette';
import { attempt } from './controls';
import { askDesk, mayPoll } from './desk';
import { createHand, type Hand } from './hand';
import { Panel } from './Panel';
import { followBrowser } from './permissions';
import { withSignal } from './signal';
import type { ScreenInFront } from './situation';

const DAY_CHECK_MS = 60_000;

interface PanelParts {
  device: Device;
  camera: CanvasCamera;
  navigationRef: NavigationContainerRefWithCurrent<StackRoutes>;
}

/** Launches the app on a device whose signal, camera and position the panel controls. */
export function mountPanel({ device, camera, navigationRef }: PanelParts): Launch {
  const hand = createHand(camera);
  takeOverLocation(DEPOT);
  followBrowser(hand, camera);
  const launching = launch({
    ...device,
    ...withSignal(device),
    feedback(outcome) {
      device.feedback(outcome);
      hand.heardBeep();
    },
  });
  keepDayReady(launching);

  const props = { launching, hand, screens: followScreens(navigationRef, hand) };
  const DemoPanel = (): ReactElement => createElement(Panel, props);
  AppRegistry.registerComponent('demoPanel', () => DemoPanel);
  AppRegistry.runApplication('demoPanel', { rootTag: setStage() });
  return launching;
}

function setStage(): HTMLElement {
  const page = document.documentElement;
  page.classList.add('demo-stage');
  for (const [name, colour] of Object.entries(palette)) page.style.setProperty(`--${name}`, colour);

  const panel = page.appendChild(document.createElement('div'));
  panel.id = 'demo-panel';
  // An open sheet would take the focus back from the reply box.
  window.addEventListener(
    'focus',
    (event) => event.composedPath().includes(panel) && event.stopPropagation(),
    { capture: true },
  );
  return panel;
}

function followScreens(
  navigationRef: PanelParts['navigationRef'],
  hand: Hand,
): Readable<ScreenInFront> {
  const screens = createStore<ScreenInFront>(() => ({}));
  navigationRef.addListener('state', () => {
    const route = navigationRef.getCurrentRoute();
    const { name, kind } = screens.getState();
    const next: ScreenInFront = { ...route?.params, name: route?.name };
    if ((name === 'Scanner' && next.kind !== kind) || next.name === 'PhotoCapture') hand.hold([]);
    screens.setState(next, true);
  });
  return screens;
}

/** The browser's date may not be the server's, and a page may be left open overnight. */
function keepDayReady(launching: Launch): void {
  async function check(): Promise<void> {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    await askDesk('day', { timeZone });
    const services = launching.getState();
    if (typeof services !== 'string')
      await services.account.state.getState().driver?.work.refresh();
  }
  const checkIfShown = (): unknown => mayPoll() && attempt(check);
  document.addEventListener('visibilitychange', checkIfShown);
  setInterval(checkIfShown, DAY_CHECK_MS);
  checkIfShown();
}
