import { repeat } from './svg';

/** A map tile of made-up city blocks, as SVG. Its streets meet those of its neighbours. */
export function drawTile(x: number, y: number): string {
  const seed = Math.abs(x * 7 + y * 13);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256">
    <rect width="256" height="256" fill="#ebe6dc"/>
    <rect x="${(seed % 3) * 64}" y="${(seed % 4) * 64}" width="64" height="${seed % 2 ? 32 : 64}" fill="${seed % 5 < 2 ? '#cfe2c2' : '#e0d9cb'}"/>
    <path d="${repeat(9, (at) => `M0 ${at * 32}h256M${at * 64} 0v256`)}" stroke="#faf8f3" stroke-width="3"/>
    <path d="M0 128h256" stroke="${y % 3 ? '#fff' : '#f6dda0'}" stroke-width="8"/>
    <path d="M192 0v256" stroke="${x % 2 ? '#fff' : '#f6dda0'}" stroke-width="8"/>
  </svg>`;
}
