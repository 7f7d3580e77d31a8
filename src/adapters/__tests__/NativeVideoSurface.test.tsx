import { render } from '@testing-library/react-native';
import { createRef } from 'react';

import { NativeVideoSurface } from '../NativeVideoSurface';
import { players } from './mocks/expoVideo';

jest.mock('expo-video', () => jest.requireActual('./mocks/expoVideo'));

function renderSurface(overrides = {}) {
  const props = {
    ref: createRef(),
    uri: 'file:///clip.mp4',
    initialPositionS: 6,
    isPlaying: false,
    playbackRate: 1,
    onPositionChange: jest.fn(),
    onEnded: jest.fn(),
    onError: jest.fn(),
    ...overrides,
  };
  const { rerender } = render(<NativeVideoSurface {...props} />);
  const updateProps = (change) => rerender(<NativeVideoSurface {...props} {...change} />);
  return { ...props, player: players.at(-1), updateProps };
}

it('turns AirPlay off', () => {
  expect(renderSurface().player.allowsExternalPlayback).toBe(false);
});

it('opens paused at the initial position', () => {
  expect(renderSurface().player).toMatchObject({ currentTime: 6, playing: false });
});

it('plays at the requested rate', () => {
  const { player, updateProps } = renderSurface();

  updateProps({ isPlaying: true, playbackRate: 0.25 });

  expect(player).toMatchObject({ playing: true, rate: 0.25 });
});

it('stays paused when only the rate changes', () => {
  const { player, updateProps } = renderSurface();

  updateProps({ playbackRate: 0.5 });

  expect(player.playing).toBe(false);
});

it('seeks to the exact position and reports it', () => {
  const { ref, player, onPositionChange } = renderSurface();

  ref.current.seekTo(8.033);

  expect(player.currentTime).toBe(8.033);
  expect(onPositionChange).toHaveBeenCalledWith(8.033);
});

it.each([
  [true, [[7]]],
  [false, []],
])('reports time updates only while playing (isPlaying %s)', (isPlaying, expectedCalls) => {
  const { player, onPositionChange } = renderSurface({ isPlaying });

  player.events.emit('timeUpdate', { currentTime: 7 });

  expect(onPositionChange.mock.calls).toEqual(expectedCalls);
});

it('reports the exact position on pause', () => {
  const { player, onPositionChange, updateProps } = renderSurface({ isPlaying: true });
  player.currentTime = 7.07;

  updateProps({ isPlaying: false });

  expect(onPositionChange).toHaveBeenLastCalledWith(7.07);
});

it('keeps the target of a seek that pauses playback', () => {
  const { ref, player, onPositionChange, updateProps } = renderSurface({ isPlaying: true });
  ref.current.seekTo(9);
  player.currentTime = 7.07;

  updateProps({ isPlaying: false });

  expect(onPositionChange).toHaveBeenLastCalledWith(9);
});

it('reports the end of the clip', () => {
  const { player, onEnded } = renderSurface();

  player.events.emit('playToEnd');

  expect(onEnded).toHaveBeenCalledTimes(1);
});

it('reports only the error status as an error', () => {
  const { player, onError } = renderSurface();

  player.changeStatus('readyToPlay');
  player.changeStatus('error');

  expect(onError).toHaveBeenCalledTimes(1);
});
