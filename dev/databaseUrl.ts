const DEFAULT_DATABASE_URL =
  'postgres://postgres:postgres@127.0.0.1:5432/sijil_dev?sslmode=disable';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL;
}
