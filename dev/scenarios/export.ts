import type { Scenarios } from './scenario';

export const exportScenarios: Scenarios = {};
