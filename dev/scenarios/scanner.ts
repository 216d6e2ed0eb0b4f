import type { Scenarios } from './scenario';

export const scannerScenarios: Scenarios = {};
