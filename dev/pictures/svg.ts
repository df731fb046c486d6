/** Draws one shape for each index. */
export const repeat = (count: number, draw: (index: number) => string): string =>
  Array.from({ length: count }, (_, index) => draw(index)).join('');

const gradient = (id: string, direction: 'across' | 'down', ...colors: string[]): string =>
  `<linearGradient id="${id}" ${direction === 'down' ? 'x2="0" y2="1"' : ''}>
    ${colors.map((color, at) => `<stop offset="${at / (colors.length - 1)}" stop-color="${color}"/>`).join('')}
  </linearGradient>`;

/** Frames a drawing as a photo of 960 × 720, lit from the middle as a phone's flash would light it. */
export const photograph = (drawing: string): string =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 960 720">
    <defs>
      ${gradient('steel', 'across', '#7d868b', '#d5dadd', '#a3acb1', '#c3c9cc', '#788186')}
      ${gradient('bar', 'down', '#e3e7e9', '#a5aeb3', '#6c757a')}
      ${gradient('paint', 'down', '#3f8fa3', '#5fb0c2', '#1f6577', '#123f4b')}
      ${gradient('wall', 'down', '#b4b2a9', '#d6d3c9')}
      ${gradient('floor', 'down', '#7d837f', '#a2a7a1')}
      <radialGradient id="flash" r="0.75">
        <stop offset="0.5" stop-opacity="0"/><stop offset="1" stop-opacity="0.5"/>
      </radialGradient>
    </defs>
    ${drawing}
    <rect width="960" height="720" fill="url(#flash)"/>
  </svg>`;

export const dataUrlOf = (svg: string): string => `data:image/svg+xml,${encodeURIComponent(svg)}`;
