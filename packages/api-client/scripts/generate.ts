/**
 * Exports server/openapi.json and generates the client's types and constants from it.
 * With `--check`, writes nothing and fails if a file is out of date.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import openapiTS, { astToString } from 'openapi-typescript';

const ROOT_DIRECTORY = path.resolve(__dirname, '../../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const HEADER = '// Generated from server/openapi.json by `npm run generate:api`. Do not edit.\n\n';

interface JsonSchema {
  minLength?: number;
  maxLength?: number;
  maxItems?: number;
  items?: JsonSchema;
  anyOf?: JsonSchema[];
  enum?: string[];
  properties?: Record<string, JsonSchema>;
}

interface OpenApiDocument {
  components: { schemas: Record<string, JsonSchema> };
  'x-limits': Record<string, number>;
}

/** Maps the values of `record`, and leaves out those that map to an empty object. */
function mapNonEmpty<Value>(
  record: Record<string, Value>,
  mapValue: (value: Value) => object,
): object {
  const entries = Object.entries(record).map(([key, value]) => [key, mapValue(value)] as const);
  return Object.fromEntries(entries.filter(([, value]) => JSON.stringify(value) !== '{}'));
}

function extractFieldLimits(field: JsonSchema): object {
  // A nullable field is `anyOf: [schema, null]`.
  const { minLength, maxLength, maxItems, items } = field.anyOf?.[0] ?? field;
  return { minLength, maxLength, maxItems, itemMaxLength: items?.maxLength };
}

function renderConstants(document: OpenApiDocument): string {
  const { schemas } = document.components;
  const constants = {
    LANGUAGES: schemas.Language?.enum,
    LIMITS: document['x-limits'],
    FIELD_LIMITS: mapNonEmpty(schemas, ({ properties = {} }) =>
      mapNonEmpty(properties, extractFieldLimits),
    ),
  };
  return Object.entries(constants)
    .map(([name, value]) => `export const ${name} = ${JSON.stringify(value, null, 2)} as const;\n`)
    .join('\n');
}

/** Returns each generated file's content by its path from the repository root. */
async function generateFiles(): Promise<Record<string, string>> {
  const json = execFileSync(
    path.join(SERVER_DIRECTORY, '.venv/bin/python'),
    ['-m', 'porchlight.export_openapi'],
    { cwd: SERVER_DIRECTORY, encoding: 'utf8' },
  );
  const types = await openapiTS(json, {
    defaultNonNullable: false,
    rootTypes: true,
    rootTypesNoSchemaPrefix: true,
  });
  return {
    'server/openapi.json': json,
    'packages/api-client/src/schema.generated.ts': HEADER + astToString(types),
    'packages/api-client/src/constants.generated.ts': HEADER + renderConstants(JSON.parse(json)),
  };
}

async function main(): Promise<void> {
  for (const [fileName, content] of Object.entries(await generateFiles())) {
    const filePath = path.join(ROOT_DIRECTORY, fileName);
    if (!process.argv.includes('--check')) {
      writeFileSync(filePath, content);
    } else if (readFileSync(filePath, 'utf8') !== content) {
      console.error(`${fileName} is out of date. Run \`npm run generate:api\`.`);
      process.exitCode = 1;
    }
  }
}

void main();
