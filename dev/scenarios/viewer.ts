import type { Scenarios } from './scenario';

export const viewerScenarios: Scenarios = {};
