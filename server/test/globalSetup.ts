import type { TestProject } from 'vitest/node';
import { migrateDatabase } from '../src/db/migrate.ts';
import { createTemporaryDatabase } from './databases.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test file copies. */
export async function setup(
  project: TestProject,
): Promise<() => Promise<void>> {
  const template = await createTemporaryDatabase();
  await migrateDatabase(template.url);
  project.provide('templateDatabaseName', template.name);
  return template.drop;
}
