import type { WorkPhase } from '@emt/domain';
import { photograph, repeat } from './svg';

const room = (floorY: number): string => `
  <rect width="960" height="720" fill="url(#wall)"/>
  <path d="${repeat(6, (row) => `M0 ${row * 96}h960${repeat(5, (at) => `M${at * 220 + (row % 2) * 110} ${row * 96}v96`)}`)}"
    stroke="#000" stroke-opacity=".08" stroke-width="3"/>
  <rect y="${floorY}" width="960" height="720" fill="url(#floor)"/>`;

const bolt = (x: number, y: number): string =>
  `<circle cx="${x}" cy="${y}" r="8" fill="url(#bar)" stroke="#2b3134" stroke-width="2"/>`;

const wheel = (x: number, y: number, radius: number, rim: string): string => `
  <circle cx="${x}" cy="${y}" r="${radius}" fill="${rim}" stroke="#1c2023" stroke-width="3"/>
  <circle cx="${x}" cy="${y}" r="${radius * 0.55}" fill="url(#bar)"/>${bolt(x, y)}`;

const spring = (x: number, y: number, turns: number, width: number, pitch: number, color: string): string =>
  `<path d="M${x} ${y}${repeat(turns, () => `l${width} ${pitch / 2}l${-width} ${pitch / 2}`)}" fill="none"
    stroke="${color}" stroke-width="${pitch * 0.42}" stroke-linejoin="round" stroke-linecap="round"/>`;

const puddle = (x: number, y: number, color: string): string =>
  `<path transform="translate(${x} ${y})" fill="${color}" opacity=".85"
    d="M-150 0c10-30 80-20 120-30s130-8 160 10 70 22 20 40-90 6-150 18-165-8-150-38z"/>
  <ellipse cx="${x + 20}" cy="${y - 8}" rx="52" ry="5" fill="#fff" opacity=".25"/>`;

/** Spreads evenly but with no visible order, and the same every time. */
const scatter = (index: number, step: number): number => (index * index * step) % 1;

const litter = (top: number, height: number): string =>
  repeat(70, (at) => {
    const place = `translate(${scatter(at, 0.618) * 960} ${top + scatter(at, 0.414) * height}) rotate(${at * 47})`;
    return `<path transform="${place} scale(${0.4 + (at % 5) / 4})" d="M0 0l11-3 4 7-9 5z"
      fill="${at % 6 ? '#4d4030' : '#e8e2d2'}"/>`;
  });

const serviceTag = (x: number, y: number): string => `
  <g transform="translate(${x} ${y}) rotate(8)">
    <path d="M0 0v30" stroke="#f4f4f0" stroke-width="3"/>
    <path d="M-12 24h24l14 16v62h-52v-62z" fill="#2c9a5b"/>
    <path d="M-13 68l9 10 18-22" fill="none" stroke="#fff" stroke-width="6"/>
  </g>`;

const machine = (worn: boolean): string => `${room(520)}
  <ellipse cx="490" cy="618" rx="400" ry="26" opacity=".3"/>
  <path d="M770 250V120q0-30 30-30h160" fill="none" stroke="#4c5357" stroke-width="18"/>
  <path d="M130 530h720v16h-14v50h14v16H130v-16h14v-50h-14z" fill="#30383c"/>
  ${repeat(8, (at) => bolt(176 + at * 90, 571))}
  <path d="M250 530l40-170h440l50 170z" fill="#174c5a"/>
  <rect x="470" y="240" width="350" height="220" rx="34" fill="url(#paint)"/>
  <path d="${repeat(9, (at) => `M580 ${266 + at * 21}h215`)}" stroke="#0e333d" stroke-width="7" stroke-linecap="round"/>
  <rect x="500" y="172" width="130" height="72" rx="8" fill="#272d30"/>
  ${spring(646, 176, 4, 36, 16, worn ? '#8a4f24' : '#c8372d')}
  ${repeat(
    4,
    (at) => `<path d="M${190 - at * 9} 720V330a${170 + at * 9} ${170 + at * 3} 0 0 1 ${340 + at * 18} 0v390"
    fill="none" stroke="${worn ? '#6b3d1c' : '#3a4145'}" stroke-width="6"/>`,
  )}
  <circle cx="360" cy="330" r="166" fill="${worn ? '#a8862c' : '#f0bd1f'}" stroke="#24292c" stroke-width="6"/>
  <circle cx="360" cy="330" r="138" fill="none" stroke="#000" stroke-opacity=".2" stroke-width="8"/>
  ${repeat(6, (at) => `<circle transform="rotate(${at * 60 + (worn ? 20 : 0)} 360 330)" cx="360" cy="238" r="29" fill="#13333c"/>`)}
  ${wheel(360, 330, 46, '#2b3134')}
  ${worn ? `<path d="M640 458q-8 40 2 72v110h12V530q12-36 14-72z" fill="#1d150a"/>${puddle(660, 660, '#1d150a')}${litter(620, 100)}` : serviceTag(740, 420)}`;

const door = (worn: boolean): string => `
  <rect width="960" height="720" fill="#23282b"/>
  <rect x="50" y="40" width="860" height="200" fill="#6f797e"/>
  <rect x="130" y="66" width="700" height="56" rx="28" fill="none" stroke="#15181a" stroke-width="7"/>
  ${wheel(158, 94, 25, '#c9ced1')}${wheel(802, 94, 25, '#c9ced1')}
  <rect x="60" y="196" width="840" height="20" fill="url(#bar)"/>
  ${repeat(
    2,
    (
      side,
    ) => `<g transform="translate(${side ? (worn ? 502 : 482) : 138}) ${side && worn ? 'rotate(1.2)' : ''}">
    <rect y="250" width="340" height="374" fill="url(#steel)"/>
    <path d="M30 262V160h70v62h140v-62h70v102z" fill="#b39a4d" stroke="#4d421f" stroke-width="2"/>
    ${repeat(2, (at) => wheel(65 + at * 210, 164, 33, worn ? '#54402c' : '#ece7d6') + bolt(65 + at * 210, 242))}
  </g>`,
  )}
  <path d="M425 150h110v34h-18v-16h-92z" fill="${worn ? '#7a3a24' : '#c8372d'}"/>${bolt(436, 159)}
  <rect y="630" width="960" height="90" fill="url(#bar)"/>
  <path d="M0 650h960M0 682h960" stroke="${worn ? '#3d2e1b' : '#596267'}" stroke-width="13"/>
  ${worn ? `<path d="M560 470l190 14M590 494l200 6M200 540l160-8" stroke="#41372b" stroke-width="3"/>${litter(636, 60)}` : serviceTag(860, 206)}`;

const wireColors = ['#c8372d', '#2563a8', '#e0b020', '#22272a'];

const controller = (worn: boolean): string => `${room(680)}
  <path d="M190 30L40 0v720l150-24z" fill="#9aa19f"/>
  <path d="M82 330l36-70 34 66z" fill="#f0bd1f" stroke="#111" stroke-width="5"/>
  <path d="M121 282l-10 20h14l-9 20" fill="none" stroke="#111" stroke-width="4"/>
  <rect x="190" y="30" width="630" height="666" fill="#dfe2df" stroke="#6f7775" stroke-width="18"/>
  <rect x="230" y="70" width="330" height="200" rx="4" fill="#1d6b45"/>
  ${repeat(8, (at) => `<rect x="${252 + (at % 4) * 76}" y="${130 + Math.floor(at / 4) * 66}" width="${44 + (at % 3) * 8}" height="40" fill="#16191b" stroke="#c9ced1" stroke-width="5" stroke-dasharray="3 4"/>`)}
  ${repeat(10, (at) => `<circle cx="${260 + at * 30}" cy="96" r="7" fill="${worn && at % 3 === 0 ? '#ff4b3e' : '#7dffa6'}"/>`)}
  <rect x="600" y="70" width="180" height="360" rx="8" fill="#2a3135"/>
  <rect x="630" y="100" width="120" height="60" fill="#0a1416"/>
  <path d="${worn ? 'M682 112h-24v36h24M658 130h20M700 112h24v36' : 'M658 112h24v36h-24zM720 110v40'}" fill="none" stroke="${worn ? '#ff4b3e' : '#7dffa6'}" stroke-width="6"/>
  <path d="${repeat(10, (at) => `M626 ${220 + at * 20}h128`)}" stroke="#0e1213" stroke-width="8"/>
  <rect x="220" y="350" width="360" height="22" fill="url(#bar)"/>
  ${repeat(
    4,
    (
      at,
    ) => `<rect x="${234 + at * 84}" y="306" width="72" height="116" rx="4" fill="#f3f3ee" stroke="#6f7775" stroke-width="3"/>
    <rect x="${252 + at * 84}" y="346" width="36" height="34" fill="#2563a8"/>${bolt(254 + at * 84, 322)}${bolt(286 + at * 84, 322)}`,
  )}
  ${repeat(
    16,
    (
      at,
    ) => `<path d="M${250 + at * 33} 424${worn ? `c${scatter(at, 0.618) * 240 - 120} 90 ${scatter(at, 0.414) * 200 - 100} 60 0 170` : 'v170'}"
    fill="none" stroke="${wireColors[at % 4] ?? ''}" stroke-width="6"/>
    <rect x="${236 + at * 33}" y="590" width="28" height="60" fill="${at % 5 ? '#8d9598' : '#5da342'}"/>${bolt(250 + at * 33, 620)}`,
  )}
  ${worn ? repeat(4, (at) => `<ellipse cx="438" cy="${334 - at * 8}" rx="${22 + at * 9}" ry="${26 + at * 14}" fill="#1d1208" opacity=".35"/>`) : `<rect x="220" y="480" width="570" height="56" fill="#a9b0b2"/>${serviceTag(760, 470)}`}`;

const pit = (worn: boolean): string => `${room(480)}
  <rect x="462" width="36" height="560" fill="url(#steel)"/>
  ${repeat(2, (at) => `<rect x="410" y="${90 + at * 220}" width="140" height="30" fill="#4c5357"/>${bolt(430, 105 + at * 220)}${bolt(530, 105 + at * 220)}`)}
  <path d="M60 0v540M150 0v540${repeat(7, (at) => `M60 ${40 + at * 72}h90`)}" stroke="${worn ? '#a8862c' : '#f0bd1f'}" stroke-width="12"/>
  <path d="M840 0v170" stroke="#4c5357" stroke-width="10"/>
  <rect x="800" y="170" width="80" height="96" rx="8" fill="#f0bd1f"/><circle cx="840" cy="218" r="25" fill="#c8372d"/>
  ${repeat(
    2,
    (at) => `<g transform="translate(${250 + at * 330})">
    <ellipse cx="65" cy="622" rx="110" ry="16" opacity=".3"/>
    <rect x="-10" y="490" width="150" height="130" fill="#f0bd1f"/>
    <path d="M-10 550l60-60h44l-104 104zM16 620l124-124v44l-80 80z" fill="#1c2023"/>
    ${spring(20, 286, 6, 90, 33, worn ? '#7a4520' : '#22272a')}
    <rect y="256" width="130" height="26" rx="5" fill="url(#bar)"/>
  </g>`,
  )}
  ${worn ? `${puddle(470, 668, '#3d4634')}${litter(560, 160)}` : serviceTag(690, 270)}`;

const drawings = { machine, door, controller, pit };
export type Scene = keyof typeof drawings;
export const scenes = Object.keys(drawings) as Scene[];

const dust = `<rect width="960" height="720" fill="#5a4320" opacity=".24"/>
  ${repeat(160, (at) => `<circle cx="${scatter(at, 0.7549) * 960}" cy="${scatter(at, 0.5698) * 720}" r="${1 + (at % 4)}" fill="#3a2c16" opacity=".3"/>`)}`;

/** A piece of lift equipment as SVG: neglected before the work, and put right after it. */
export const drawScene = (scene: Scene, phase: WorkPhase): string =>
  photograph(phase === 'before' ? drawings[scene](true) + dust : drawings[scene](false));
