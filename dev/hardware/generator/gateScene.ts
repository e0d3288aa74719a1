import { defineGradient, drawCar, drawFrame, drawTree, getOscillation, repeatShape } from './svg';

function drawBuilding(): string {
  const windows = repeatShape(18, (index) => {
    const x = 196 + (index % 6) * 43;
    const y = 72 + Math.floor(index / 6) * 50;
    return `<rect x="${x}" y="${y}" width="32" height="34" fill="${index % 5 ? '#5f86a8' : '#a5c8df'}"/>
      <rect x="${x - 3}" y="${y + 22}" width="38" height="14" fill="#fff" opacity=".45"/>`;
  });
  return `<path d="M60 270V130H180V270ZM460 270V110H570V270Z" fill="#bccddb"/>
    <rect x="180" y="56" width="280" height="214" fill="#ecdfca"/><rect x="174" y="48" width="292" height="10" fill="#6d7686"/>
    ${windows}<rect x="296" y="228" width="48" height="42" fill="#3d5368"/>`;
}

/** The left wall, pier, gate leaf and shrubs. */
function drawGateSide(): string {
  const bars = repeatShape(11, (index) => {
    const x = 171 + index * 14.5;
    const y = 226 - 34 * Math.sin((index / 10) * (Math.PI / 2));
    return `<path d="M${x} 352V${y}m-2.5 0 2.5 -9 2.5 9Z"/><path d="M${x} 358l${(index - 11) * 3} 44" opacity=".12"/>`;
  });
  return `<rect y="254" width="112" height="108" fill="url(#bricks)"/><rect y="246" width="112" height="10" fill="#d8cfbf"/>
    <rect y="256" width="112" height="106" opacity=".14"/>
    <g stroke="#20262f" stroke-width="3.5">${bars}<path d="M160 244H320M160 322H320M160 350H320" stroke-width="5"/></g>
    <rect x="106" y="200" width="56" height="166" fill="url(#bricks)"/><rect x="150" y="200" width="12" height="166" opacity=".18"/>
    <path d="M99 202V191L134 180 169 191V202Z" fill="#ebe3d4"/>
    <path d="M126 180 122 156 134 146 146 156 142 180Z" fill="#ffefbd" stroke="#20262f" stroke-width="3.5"/>
    <path d="M0 364h0M44 372h0M86 376h0" stroke="#2f6844" stroke-width="62"/>
    <path d="M4 352h0M42 360h0M82 364h0" stroke="#478654" stroke-width="34"/>
    <path d="M14 350h0M36 372h0M54 354h0M78 380h0M94 360h0M8 380h0" stroke="#f6c9da" stroke-width="7"/>`;
}

export function drawGate(phase: number): string {
  const approach = 1 - Math.cos(2 * Math.PI * phase);
  return drawFrame(`${defineGradient('sky', '#6fb2e8', '#e9f5fa')}
    ${defineGradient('lawn', '#8fbe6c', '#4f8c4c')}${defineGradient('drive', '#a9adb3', '#656c78')}
    <pattern id="bricks" width="22" height="18" patternUnits="userSpaceOnUse">
      <rect width="22" height="18" fill="#b3654b"/><path d="M0 1H22M0 10H22M5 1V10M16 10V18" stroke="#d9ab92"/>
    </pattern>
    <rect width="640" height="280" fill="url(#sky)"/>
    <path d="M40 54H130M68 38H104M500 50H596M536 34H570" stroke="#fff" stroke-width="24" opacity=".7"/>
    ${drawBuilding()}
    <rect y="268" width="640" height="212" fill="url(#lawn)"/>
    <path d="M268 270H372L478 360 630 490H10L162 360Z" fill="url(#drive)" stroke="#dcd8cd" stroke-width="6"/>
    ${drawTree(52, 300, 1.05, getOscillation(phase, 1))}${drawTree(590, 300, 1.15, getOscillation(phase, -1))}
    ${drawCar(320, 328 + approach * 5, 0.7 + approach * 0.04, '#cf4238')}
    ${drawGateSide()}<g transform="matrix(-1 0 0 1 640 0)">${drawGateSide()}</g>
    <rect x="498" y="244" width="24" height="44" rx="4" fill="#d5dae1"/><circle cx="510" cy="255" r="5" fill="#1e2632"/>
    <path d="M504 266H516M504 270H516" stroke="#7d8694" stroke-width="1.5"/><circle cx="510" cy="279" r="4" fill="#3f9cf0"/>
    <path d="M142 416H498L508 426H132Z" fill="#f1f1ec" opacity=".8"/>`);
}
