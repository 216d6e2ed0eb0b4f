import type { Scenarios } from './scenario';

export const importScenarios: Scenarios = {};
