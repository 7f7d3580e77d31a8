import { createHash, randomBytes } from 'node:crypto';

import { createTestPlatform } from '../../../test/createTestPlatform';
import { createHasher } from '../hashing';

it('hashes a file that spans several read chunks', async () => {
  const platform = createTestPlatform();
  const bytes = randomBytes(4_500_000);
  await platform.files.append('clip.mp4', bytes);
  expect(await createHasher(platform).hashFile('clip.mp4')).toBe(
    createHash('sha256').update(bytes).digest('hex'),
  );
});

it('rejects for a missing file', async () => {
  await expect(createHasher(createTestPlatform()).hashFile('clip.mp4')).rejects.toMatchObject({
    kind: 'notFound',
  });
});
