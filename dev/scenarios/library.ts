import type { Scenarios } from './scenario';

export const libraryScenarios: Scenarios = {};
