import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: './lib/database/schema.ts',
  out: './lib/database/migrations',
});
