import QRCode from 'qrcode';
import { photograph, repeat } from './svg';

/** An elevator's QR label on its door frame, as SVG. */
export function drawLabel(code: string): string {
  const { size, data } = QRCode.create(code).modules;
  const squares = repeat(data.length, (at) =>
    data[at] ? `M${at % size} ${Math.floor(at / size)}h1v1h-1z` : '',
  );
  return photograph(`
    <rect width="960" height="720" fill="url(#wall)"/>
    <rect x="250" width="710" height="720" fill="url(#steel)"/>
    <path d="M250 0v720M730 0v720" stroke="#3c4448" stroke-width="8"/>
    <rect x="350" y="200" width="260" height="300" rx="10" fill="#f7f6f1"/>
    <path d="M350 246v-36q0-10 10-10h240q10 0 10 10v36z" fill="#075566"/>
    <path d="M452 234l12-22 12 22zM484 212l12 22 12-22z" fill="#bff1fa"/>
    <path transform="translate(385 278) scale(${190 / size})" d="${squares}" fill="#111"/>`);
}
