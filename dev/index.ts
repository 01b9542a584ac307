import '@expo/metro-runtime';

import { loadSkia } from './loadSkia';
import { createScenarioDevice } from './scenarios';

async function startApp(): Promise<void> {
  const scenarioName = new URLSearchParams(location.search).get('scenario');
  const [device] = await Promise.all([createScenarioDevice(scenarioName), loadSkia()]);
  // The app's modules read Skia as they are evaluated, so they load after CanvasKit.
  const { registerApp } = await import('./registerApp');
  registerApp(device);
}

void startApp();
