import type { WorkPhase } from '@emt/domain';

export type Scene = 'machine';

export const drawScene = (_scene: Scene, phase: WorkPhase): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 960 720">
    <rect width="960" height="720" fill="#b9b6ab"/>
    <path d="M290 320v400M670 320v400" stroke="#333" stroke-width="14"/>
    <circle cx="480" cy="320" r="170" fill="#2c5d6b" stroke="${phase === 'before' ? '#7a5a2c' : '#e5b422'}" stroke-width="44"/>
  </svg>`;
