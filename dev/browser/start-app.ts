import { registerApp } from '@/context/register-app';
import { listBooks } from '@/lib/features/books/book-queries';
import { createPagePipeline } from '@/lib/features/core-services';
import { startServices, type Services } from '@/lib/features/services';

import { parseScenarios } from '../scenarios';
import { createBrowserAdapters } from './adapters';
import { keepCoveredScreensLaidOut } from './covered-screens';

const scenarios = parseScenarios(location.search);

async function startBrowserServices(): Promise<Services> {
  const adapters = await createBrowserAdapters();
  for (const scenario of scenarios) Object.assign(adapters, scenario.overrideAdapters?.({ ...adapters }));
  const pipeline = createPagePipeline(adapters);
  for (const scenario of scenarios)
    Object.assign(pipeline, scenario.overridePipeline?.(adapters, { ...pipeline }));

  const services = await startServices(adapters, pipeline);
  const books = await services.database.read((queries) => listBooks(queries, 'updated'));
  if (books.length === 0) for (const scenario of scenarios) await scenario.seed?.(services);
  return services;
}

keepCoveredScreensLaidOut();
registerApp(startBrowserServices);
