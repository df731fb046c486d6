// Draws the pictures in assets/: a call button, with its up arrow lit.

import { join } from 'node:path';
import sharp from 'sharp';
import { brand } from '../config/brand';
import { appFolder } from './expo.mjs';

interface Picture {
  sidePx: number;
  /** The button's width, as a share of the side. */
  share: number;
  ink: string;
  plate?: { color: string; radius: number };
}

const pictures: Record<string, Picture> = {
  icon: { sidePx: 1024, share: 0.72, ink: brand.lit, plate: { color: brand.petrol, radius: 0 } },
  // Launchers show only the middle two thirds.
  'adaptive-icon': { sidePx: 1024, share: 0.5, ink: brand.lit },
  splash: { sidePx: 640, share: 0.8, ink: brand.lit },
  favicon: { sidePx: 96, share: 0.84, ink: brand.lit, plate: { color: brand.petrol, radius: 14 } },
  'notification-icon': { sidePx: 96, share: 0.92, ink: 'white' },
};

const draw = ({ sidePx, share, ink, plate }: Picture): string => `
  <svg xmlns="http://www.w3.org/2000/svg" width="${sidePx}" height="${sidePx}" viewBox="-50 -50 100 100">
    ${plate ? `<rect x="-50" y="-50" width="100" height="100" rx="${plate.radius}" fill="${plate.color}"/>` : ''}
    <g transform="scale(${share})" fill="none" stroke="${ink}" stroke-linejoin="round" stroke-width="4.5">
      <circle r="46.5" stroke-width="7"/>
      <path d="M0 -29 L18 -7 H-18 Z" fill="${ink}"/>
      <path d="M0 29 L18 7 H-18 Z"/>
    </g>
  </svg>`;

for (const [name, picture] of Object.entries(pictures)) {
  await sharp(Buffer.from(draw(picture))).toFile(join(appFolder, 'assets', `${name}.png`));
}
