import { writeFile } from 'node:fs/promises';

import { createOpenApiDocument, OPENAPI_FILE_PATH } from './openApi';
import { runMain } from './runMain';

runMain(async () => {
  await writeFile(OPENAPI_FILE_PATH, JSON.stringify(await createOpenApiDocument(), null, 2));
});
