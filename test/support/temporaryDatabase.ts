import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

import { getDatabaseUrl } from '../../dev/databaseUrl';

export interface TemporaryDatabase {
  url: string;
  drop(): Promise<void>;
}

export async function queryDatabase<Row extends object>(
  databaseUrl: string,
  sql: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client({ connectionString: databaseUrl });
  await client.connect();
  try {
    return (await client.query<Row>(sql, parameters)).rows;
  } finally {
    await client.end();
  }
}

function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.toString();
}

/** Creates an empty database on the PostgreSQL server at DATABASE_URL. */
export async function createTemporaryDatabase(): Promise<TemporaryDatabase> {
  const maintenanceUrl = replaceDatabaseName(getDatabaseUrl(), 'postgres');
  const databaseName = `sijil_test_${randomUUID().replaceAll('-', '')}`;
  await queryDatabase(maintenanceUrl, `CREATE DATABASE ${databaseName}`);
  return {
    url: replaceDatabaseName(maintenanceUrl, databaseName),
    async drop() {
      await queryDatabase(maintenanceUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
