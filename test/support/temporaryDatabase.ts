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

/** Creates a database on the PostgreSQL server at DATABASE_URL: empty, or a copy of `templateUrl`. */
export async function createTemporaryDatabase(templateUrl?: string): Promise<TemporaryDatabase> {
  const maintenanceUrl = replaceDatabaseName(getDatabaseUrl(), 'postgres');
  const databaseName = `sijil_test_${randomUUID().replaceAll('-', '')}`;
  const templateName = templateUrl ? new URL(templateUrl).pathname.slice(1) : 'template0';
  await queryDatabase(maintenanceUrl, `CREATE DATABASE ${databaseName} TEMPLATE ${templateName}`);
  return {
    url: replaceDatabaseName(maintenanceUrl, databaseName),
    async drop() {
      await queryDatabase(maintenanceUrl, `DROP DATABASE ${databaseName} WITH (FORCE)`);
    },
  };
}
