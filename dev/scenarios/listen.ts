import type { Scenarios } from './scenario';

export const listenScenarios: Scenarios = {};
