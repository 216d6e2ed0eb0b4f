import { commonScenarios } from './common';
import { exportScenarios } from './export';
import { importScenarios } from './import';
import { libraryScenarios } from './library';
import { listenScenarios } from './listen';
import { scannerScenarios } from './scanner';
import type { Scenario, Scenarios } from './scenario';

const SCENARIOS: Scenarios = {
  ...commonScenarios,
  ...exportScenarios,
  ...importScenarios,
  ...libraryScenarios,
  ...listenScenarios,
  ...scannerScenarios,
};

/** Returns the scenarios that the `scenario` parameter of `queryString` names. */
export function parseScenarios(queryString: string): Scenario[] {
  const names = new URLSearchParams(queryString).get('scenario')?.split(',') ?? [];
  return names.map((name) => {
    if (name in SCENARIOS) return SCENARIOS[name];
    throw new Error(`scenario=${name} is unknown. Choose from: ${Object.keys(SCENARIOS).join(', ')}`);
  });
}
