import QRCode from 'qrcode';

/** An elevator's QR label on a door frame, as SVG. */
export function drawLabel(code: string): string {
  const { size, data } = QRCode.create(code).modules;
  const squares = [...data].map((dark, at) => (dark ? `M${at % size} ${Math.floor(at / size)}h1v1h-1z` : ''));
  return `<svg xmlns="http://www.w3.org/2000/svg" width="960" height="720" viewBox="0 0 960 720">
    <rect width="960" height="720" fill="#8d969b"/>
    <rect x="340" y="190" width="280" height="340" rx="14" fill="#f7f6f1"/>
    <path transform="translate(375 255) scale(${210 / size})" d="${squares.join('')}" fill="#111"/>
  </svg>`;
}
