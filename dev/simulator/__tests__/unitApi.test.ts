import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { registerCleanup } from '../../../test/cleanup';
import { waitUntil } from '../../../test/waitUntil';
import { startUnitSimulator } from '../startUnitSimulator';

const CLIP = Uint8Array.from({ length: 100 }, (_, index) => index);

async function startJoinedSimulator(options?) {
  const simulator = await startUnitSimulator(options);
  registerCleanup(simulator.close);
  simulator.joinWifiByHand();
  simulator.addClip('clip', CLIP);
  return simulator;
}

function requestClip(simulator, range = '10-29') {
  return fetch(`${simulator.baseUrl}/v1/clips/clip`, { headers: { Range: `bytes=${range}` } });
}

async function readBytes(response) {
  return new Uint8Array(await response.arrayBuffer());
}

describe('reachability', () => {
  it('closes the connection while the phone has not joined', async () => {
    const simulator = await startJoinedSimulator();
    simulator.phone.joinedSsid = null;
    await expect(requestClip(simulator)).rejects.toThrow('fetch failed');
  });

  it('closes the connection once the access point stops', async () => {
    const simulator = await startJoinedSimulator();
    simulator.unit.isAccessPointOn = false;
    await expect(requestClip(simulator)).rejects.toThrow('fetch failed');
  });

  it.each([
    ['http://localhost:8081', 'http://localhost:8081'],
    ['https://example.org', null],
  ])('answers the origin %s with the allowed origin %s', async (origin, expected) => {
    const { baseUrl } = await startJoinedSimulator();
    const response = await fetch(`${baseUrl}/v1/info`, { headers: { Origin: origin } });
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expected);
  });
});

describe('ranges', () => {
  it('serves the requested bytes with 206', async () => {
    const response = await requestClip(await startJoinedSimulator());
    expect(response.status).toBe(206);
    expect(response.headers.get('Content-Range')).toBe('bytes 10-29/100');
    expect(await readBytes(response)).toEqual(CLIP.slice(10, 30));
  });

  it('ends a range at the end of the clip', async () => {
    const response = await requestClip(await startJoinedSimulator(), '90-500');
    expect(response.headers.get('Content-Range')).toBe('bytes 90-99/100');
  });

  it('answers a range past the end with 416', async () => {
    expect((await requestClip(await startJoinedSimulator(), '100-199')).status).toBe(416);
  });

  it('answers an overwritten clip with 404', async () => {
    const simulator = await startJoinedSimulator();
    simulator.clips.delete('clip');
    expect((await requestClip(simulator)).status).toBe(404);
  });
});

describe('faults', () => {
  it('drops the connection at the chosen byte', async () => {
    const simulator = await startJoinedSimulator();
    simulator.injectFault({ kind: 'drop', atByte: 25 });
    await expect(requestClip(simulator).then(readBytes)).rejects.toThrow();
    expect(simulator.requests[0].bytesSent).toBe(15);
  });

  it('lets a response pass that does not hold the chosen byte', async () => {
    const simulator = await startJoinedSimulator();
    simulator.injectFault({ kind: 'drop', atByte: 30 });
    expect(await readBytes(await requestClip(simulator))).toHaveLength(20);
  });

  it('truncates a body without a network error', async () => {
    const simulator = await startJoinedSimulator();
    simulator.injectFault({ kind: 'truncate', atByte: 12 });
    expect(await readBytes(await requestClip(simulator))).toEqual(CLIP.slice(10, 12));
  });

  it('keeps a stalled response open after the chosen byte', async () => {
    const simulator = await startJoinedSimulator();
    simulator.injectFault({ kind: 'stall', atByte: 12 });
    const response = await requestClip(simulator);
    await waitUntil(() => simulator.requests[0].bytesSent === 2);
    expect(response.headers.get('Content-Length')).toBe('20');
  });

  it('corrupts the response and not the stored clip', async () => {
    const simulator = await startJoinedSimulator();
    simulator.injectFault({ kind: 'corrupt', atByte: 10 });
    expect((await readBytes(await requestClip(simulator)))[0]).toBe(245);
    expect((await readBytes(await requestClip(simulator)))[0]).toBe(10);
  });

  it('ignores a range with 200 and the whole clip', async () => {
    const simulator = await startJoinedSimulator();
    simulator.injectFault({ kind: 'ignoreRange' });
    const response = await requestClip(simulator);
    expect([response.status, await readBytes(response)]).toEqual([200, CLIP]);
  });

  it('shifts Content-Range', async () => {
    const simulator = await startJoinedSimulator();
    simulator.injectFault({ kind: 'wrongContentRange' });
    expect((await requestClip(simulator)).headers.get('Content-Range')).toBe('bytes 11-30/100');
  });

  it('applies a fault to the chosen request indices', async () => {
    const simulator = await startJoinedSimulator();
    simulator.injectFault({ kind: 'serverError', skipCount: 1, count: 2 });
    for (let index = 0; index < 4; index += 1) {
      await requestClip(simulator);
    }
    expect(simulator.requests.map((request) => request.status)).toEqual([206, 500, 500, 206]);
  });
});

describe('control page', () => {
  function postScenario({ baseUrl }, name) {
    const body = new URLSearchParams({ name }).toString();
    return fetch(`${baseUrl}/control/scenario`, { method: 'POST', body });
  }

  it('applies the submitted scenario and marks it', async () => {
    const simulator = await startJoinedSimulator();
    const response = await postScenario(simulator, 'bluetoothOff');
    expect(simulator.phone.radioFault).toBe('bluetoothOff');
    expect(await response.text()).toContain('value="bluetoothOff" aria-pressed="true"');
  });

  it('refuses an unknown scenario', async () => {
    expect((await postScenario(await startJoinedSimulator(), 'unknown')).status).toBe(400);
  });
});

describe('ridesDirectory', () => {
  function createRidesDirectory(rideJson) {
    const directory = mkdtempSync(join(tmpdir(), 'leeway-rides-'));
    registerCleanup(() => rmSync(directory, { recursive: true }));
    writeFileSync(join(directory, 'ride.json'), rideJson);
    return directory;
  }

  it('replaces the default rides', async () => {
    const ridesDirectory = createRidesDirectory('{"id":"a/b","startedAt":1,"route":[]}');
    const { baseUrl } = await startJoinedSimulator({ ridesDirectory });
    expect(await (await fetch(`${baseUrl}/v1/rides`)).text()).toBe('[{"id":"a/b","startedAt":1}]');
    expect((await fetch(`${baseUrl}/v1/rides/a%2Fb`)).status).toBe(200);
  });

  it('names a file that is not JSON', async () => {
    const ridesDirectory = createRidesDirectory('{');
    await expect(startUnitSimulator({ ridesDirectory })).rejects.toThrow('ride.json');
  });
});
