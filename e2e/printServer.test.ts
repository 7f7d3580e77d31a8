import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { test } from 'node:test';
import { extractText } from 'unpdf';

import { startPrintServer } from '../dev/printServer';

async function printToText(html: string): Promise<string> {
  const printServer = await startPrintServer();
  try {
    const response = await fetch(printServer.url, { method: 'POST', body: html });
    const pdf = new Uint8Array(await response.arrayBuffer());
    return (await extractText(pdf, { mergePages: true })).text;
  } finally {
    await printServer.close();
  }
}

test('the print endpoint runs no script', async () => {
  const html = '<p>Überholt</p><script>document.body.textContent = "Replaced"</script>';

  assert.equal(await printToText(html), 'Überholt');
});

test('the print endpoint loads no linked resource', async (context) => {
  const requestedPaths: unknown[] = [];
  const imageServer = createServer((request, response) => {
    requestedPaths.push(request.url);
    response.end();
  }).listen(0, '127.0.0.1');
  context.after(() => imageServer.close());
  await once(imageServer, 'listening');
  const { port } = imageServer.address() as AddressInfo;

  await printToText(`<img src="http://127.0.0.1:${port}/image.png">`);

  assert.deepEqual(requestedPaths, []);
});
