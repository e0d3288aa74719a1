import { defineGradient, drawCar, drawFrame, repeatShape } from './svg';

/** Scales `content` towards the vanishing point. */
function drawAtDepth(scale: number, content: string): string {
  return `<g transform="translate(320 190) scale(${scale}) translate(-320 -190)">${content}</g>`;
}

function drawColumn(x: number): string {
  return `<g transform="translate(${x})">
    <ellipse cx="30" cy="440" rx="48" ry="9" opacity=".25"/>
    <rect width="60" height="440" fill="url(#concrete)"/><rect y="170" width="60" height="76" fill="#1f7f9c"/>
    <path d="M22 226V190H32a10 10 0 0 1 0 21H22" stroke="#fff" stroke-width="6" fill="none"/>
    <rect y="376" width="60" height="64" fill="url(#hazard)"/><rect x="50" width="10" height="440" opacity=".16"/>
  </g>`;
}

function drawBay(): string {
  return `${drawColumn(8)}${drawColumn(572)}<rect x="-500" y="-20" width="1640" height="46" fill="#59616f"/>
    <path d="M250 36H390" stroke="#d6efff" stroke-width="22" filter="url(#glow)"/><path d="M250 34H390" stroke="#fff" stroke-width="8"/>`;
}

function drawBarrier(angle: number): string {
  return `<g transform="rotate(${angle} 482 346)">
      <path d="M482 346H176" stroke="#f6f6f2" stroke-width="11"/>
      <path d="M450 346H176" stroke="#dc3d38" stroke-width="11" stroke-linecap="butt" stroke-dasharray="30"/>
    </g>
    <path d="M452 416H516L530 436H456Z" fill="#a3a9b1"/>
    <rect x="466" y="324" width="38" height="102" rx="5" fill="#f2a72e"/><rect x="494" y="326" width="10" height="100" opacity=".15"/>
    <rect x="464" y="318" width="42" height="12" rx="4" fill="#2a303b"/><circle cx="482" cy="346" r="7" fill="#2a303b"/>`;
}

export function drawCarPark(phase: number): string {
  const approach = 1 - Math.cos(2 * Math.PI * phase);
  const bayLines = repeatShape(8, (index) => `M${index * 92 - 2} 268l${(index - 3.5) * 34} 30`);
  return drawFrame(`${defineGradient('ceiling', '#262c38', '#485160')}
    ${defineGradient('floor', '#737c89', '#39404d')}${defineGradient('concrete', '#a7aeb8', '#d0d4d9')}
    ${defineGradient('beam', '#fff6d255', '#fff6d200')}
    <pattern id="hazard" width="26" height="26" patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
      <rect width="26" height="26" fill="#f3c332"/><rect width="13" height="26" fill="#23272f"/>
    </pattern>
    <rect width="640" height="140" fill="url(#ceiling)"/><rect y="136" width="640" height="132" fill="#939ca8"/>
    <rect y="192" width="640" height="18" fill="#1f7f9c"/><rect y="266" width="640" height="214" fill="url(#floor)"/>
    <path d="${bayLines}" stroke="#e8ebee" stroke-width="2.5" opacity=".7"/>
    ${drawCar(104, 288, 0.47, '#c8ced6')}${drawCar(222, 286, 0.45, '#b8453e')}
    ${drawCar(420, 286, 0.45, '#dfb24a')}${drawCar(536, 288, 0.47, '#3f7a62')}
    ${drawAtDepth(0.55, drawBay())}
    <path d="M130 20 252 134M146 20 258 134" stroke="#b5433c" stroke-width="4"/><path d="M470 20H530L408 134H386Z" fill="#7b8492"/>
    <path d="M214 330 96 480M426 330 544 480" stroke="#f3c332" stroke-width="5" opacity=".85"/>
    <path d="M310 424H330L332 446H354L320 468 286 446H308Z" fill="#eef0f2" opacity=".8"/>
    ${drawAtDepth(
      1 + approach * 0.04,
      `<path d="M250 366H390L470 470H170Z" fill="url(#beam)"/>${drawCar(320, 368, 1, '#3672cf')}
      <path d="M252 312h12M376 312h12" stroke="#fff6d2" stroke-width="26" filter="url(#glow)"/>`,
    )}
    ${drawBarrier(approach * 28)}${drawBay()}`);
}
