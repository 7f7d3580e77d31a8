import { ImageManipulator } from 'expo-image-manipulator';

import { stills } from '../stills';
import { createFile, listFilePaths, resetDisk } from './mocks/expoFileSystem';
import { players } from './mocks/expoVideo';

jest.mock('expo-file-system', () => jest.requireActual('./mocks/expoFileSystem'));
jest.mock('expo-video', () => jest.requireActual('./mocks/expoVideo'));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

/** The image's text describes the frame. Saving writes a file, also when base64 is requested. */
function manipulate({ requestedTime, width }) {
  const saveAsync = async ({ base64, format }) => ({
    uri: createFile('/cache/ImageManipulator/uuid.jpg').uri,
    base64: base64 ? `${format} at ${requestedTime} s, ${width} px` : undefined,
  });
  return { renderAsync: async () => ({ saveAsync }) };
}

function extractStill(finalStatus) {
  const result = stills.extractJpegBase64('clips/clip.mp4', 8);
  setTimeout(() => players.at(-1).changeStatus(finalStatus), 0);
  return result;
}

beforeEach(() => {
  resetDisk();
  ImageManipulator.manipulate.mockImplementation(manipulate);
});

it('returns the frame at the offset once the source has loaded', async () => {
  expect(await extractStill('readyToPlay')).toBe('jpeg at 8 s, 960 px');
});

it('leaves no image in the cache', async () => {
  await extractStill('readyToPlay');

  expect(listFilePaths('/cache')).toEqual([]);
});

it('returns null for an undecodable video', async () => {
  expect(await extractStill('error')).toBeNull();
});

it.each(['readyToPlay', 'error'])('releases the player after the status %s', async (status) => {
  await extractStill(status);

  expect(players.at(-1).isReleased).toBe(true);
});
