/** Writes `src/api/generated.ts` from `server/openapi.json`. */
import { generateEndpoints } from '@rtk-query/codegen-openapi';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';

const SCHEMA_FILE = '.cache/openapi.json';

const document = JSON.parse(readFileSync('server/openapi.json', 'utf8')) as {
  paths: Record<string, unknown>;
};

// The generator emits only the schemas that an operation references. The app never calls this one.
const schema = { $ref: '#/components/schemas/SocketEvents' };
document.paths['/socket.io'] = {
  get: {
    operationId: 'describe_socket_events',
    responses: {
      200: { description: 'Event payloads', content: { 'application/json': { schema } } },
    },
  },
};

mkdirSync('.cache', { recursive: true });
writeFileSync(SCHEMA_FILE, JSON.stringify(document));

void generateEndpoints({
  schemaFile: SCHEMA_FILE,
  apiFile: './src/api/baseApi.ts',
  apiImport: 'baseApi',
  outputFile: './src/api/generated.ts',
  exportName: 'generatedApi',
  prettierConfigFile: '.prettierrc.json',
  encodePathParams: true,
  useUnknown: true,
});
