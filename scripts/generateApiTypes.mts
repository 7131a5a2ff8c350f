// Writes the app's API types and field limits from the OpenAPI file.
// With --check, exits with 1 instead if a committed file is out of date.
import { readFileSync, writeFileSync } from 'node:fs';

import openapiTS, { astToString } from 'openapi-typescript';
import { parse } from 'yaml';

const CONTRACT_PATH = 'server/api/openapi.yaml';
const HEADER = `// Generated from ${CONTRACT_PATH} by \`npm run generate\`. Do not edit.\n\n`;
const LIMIT_KEYWORDS = ['minLength', 'maxLength', 'minimum', 'maximum', 'pattern', 'enum'];

interface Contract {
  components: { schemas: Record<string, Record<string, unknown>> };
}

function extractFieldLimits(contract: Contract) {
  const limitsBySchema = Object.entries(contract.components.schemas).flatMap(([name, schema]) => {
    const limits = Object.entries(schema).filter(([keyword]) => LIMIT_KEYWORDS.includes(keyword));
    return limits.length > 0 ? [[name, Object.fromEntries(limits)] as const] : [];
  });
  return Object.fromEntries(limitsBySchema);
}

const contractText = readFileSync(CONTRACT_PATH, 'utf8');
const fieldLimits = JSON.stringify(extractFieldLimits(parse(contractText) as Contract), null, 2);
const contentByPath = {
  'src/api/schema.gen.ts': HEADER + astToString(await openapiTS(contractText)),
  'src/domain/fieldLimits.gen.ts': `${HEADER}export const FIELD_LIMITS = ${fieldLimits} as const;\n`,
};

for (const [path, content] of Object.entries(contentByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is out of date with ${CONTRACT_PATH}; run "npm run generate".`);
    process.exitCode = 1;
  }
}
