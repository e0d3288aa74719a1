import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { createOpenApiDocument } from './createDocument';

const OUTPUT_PATH = 'build/openapi.json';

await mkdir(dirname(OUTPUT_PATH), { recursive: true });
await writeFile(OUTPUT_PATH, `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`);
console.log(`Wrote ${OUTPUT_PATH}`);
