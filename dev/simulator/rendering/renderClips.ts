/** Renders dev/simulator/clips with an ffmpeg that has librsvg and libx264. */
import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { CLIP_DURATION_S, getRenderedClipPath, type RenderedClipName } from '../clipLibrary';
import { createPainter, FRAME_HEIGHT, FRAME_WIDTH, HORIZON_Y } from './projection';
import { SCENES, type Shot } from './scenes';
import { drawBackdrop, drawTrees } from './street';
import { drawVehicle } from './vehicle';

const FRAMES_PER_SECOND = 30;
/** A key frame every 2 s keeps exact seeking fast. */
const ENCODER_OPTIONS =
  '-c:v libx264 -preset slow -crf 33 -g 60 -pix_fmt yuv420p -movflags +faststart';

function drawOverlay(timeS: number): string {
  const style = 'font-family="Inter, sans-serif" font-size="22" fill="#fff" text-anchor="middle"';
  return `
    <rect x="330" y="20" width="300" height="40" rx="20" fill="#172033" opacity="0.8"/>
    <circle cx="356" cy="40" r="7" fill="#e5483f" opacity="${timeS % 1 < 0.5 ? 1 : 0.3}"/>
    <text x="440" y="48" ${style}>Simulated</text>
    <text x="568" y="48" ${style}>${timeS.toFixed(2).padStart(5, '0')} s</text>`;
}

function drawFrame(shot: Shot, timeS: number): string {
  const painter = createPainter(shot.cameraHeightM);
  const sprites = [
    ...drawTrees(painter, shot.travelledM),
    ...shot.vehicles.map((vehicle) => drawVehicle(painter, vehicle)),
  ].sort((a, b) => b.z - a.z);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${FRAME_WIDTH}" height="${FRAME_HEIGHT}">
    <linearGradient id="sky" gradientUnits="userSpaceOnUse" x2="0" y2="${HORIZON_Y}">
      <stop stop-color="#a5c4ea"/><stop offset="1" stop-color="#e2ecf7"/>
    </linearGradient>
    <g transform="rotate(${shot.rollDegrees} ${FRAME_WIDTH / 2} ${FRAME_HEIGHT / 2})">
      <rect x="-500" y="-500" width="2000" height="1500" fill="url(#sky)"/>
      ${drawBackdrop(painter, shot.travelledM)}${sprites.map((sprite) => sprite.markup).join('')}
    </g>
    ${drawOverlay(timeS)}
  </svg>`;
}

function renderClip(name: RenderedClipName): void {
  const frameDirectory = mkdtempSync(join(tmpdir(), 'leeway-frames-'));
  try {
    for (let index = 0; index < CLIP_DURATION_S * FRAMES_PER_SECOND; index += 1) {
      const timeS = index / FRAMES_PER_SECOND;
      writeFileSync(join(frameDirectory, `${index}.svg`), drawFrame(SCENES[name](timeS), timeS));
    }
    const input = ['-framerate', `${FRAMES_PER_SECOND}`, '-i', join(frameDirectory, '%d.svg')];
    const output = [...ENCODER_OPTIONS.split(' '), getRenderedClipPath(name)];
    execFileSync('ffmpeg', ['-y', '-loglevel', 'error', ...input, ...output], { stdio: 'inherit' });
  } finally {
    rmSync(frameDirectory, { recursive: true });
  }
}

renderClip('car');
renderClip('van');
renderClip('fall');
