import {
  defineGradient,
  drawFrame,
  drawPottedPlant,
  drawTree,
  getOscillation,
  repeatShape,
} from './svg';

/** Draws a rectangle on the left wall. `top` and `bottom` are its y coordinates at x = 0. */
function drawWallPanel(left: number, right: number, top: number, bottom: number): string {
  const projectPoint = (x: number, y: number): string => `${x},${y + ((200 - y) * x) / 320}`;
  return `<polygon points="${projectPoint(left, top)} ${projectPoint(right, top)} ${projectPoint(right, bottom)} ${projectPoint(left, bottom)}"/>`;
}

function drawRoom(): string {
  const tileColumns = repeatShape(15, (index) => `M320 200 ${index * 130 - 590} 480`);
  return `${defineGradient('floor', '#e6dfd3', '#b5aa9b')}${defineGradient('wall', '#e4d8c5', '#cdbda5')}
    <rect width="640" height="480" fill="url(#floor)"/>
    <path d="${tileColumns}M0 318H640M0 342H640M0 378H640M0 434H640" stroke="#8f8474" stroke-opacity=".4"/>
    <path d="M0 0H640L480 80H160Z" fill="#f4efe6"/>
    <path d="M0 -40 160 80V300L0 400Z" fill="url(#wall)"/><path d="M640 -40 480 80V300L640 400Z" fill="#2f5a5c"/>
    <rect x="160" y="80" width="320" height="220" fill="#a9774b"/>
    <path d="M164 190H480" stroke="#7d5431" stroke-width="220" stroke-linecap="butt" stroke-dasharray="2 7"/>
    <path d="M0 398 160 298H480L640 398" stroke="#4a4038" stroke-width="6" fill="none"/>`;
}

function drawEntrance(phase: number): string {
  return `${defineGradient('daylight', '#a9d7f5', '#f4fafb')}${defineGradient('reflection', '#ffffffaa', '#ffffff00')}
    <rect x="222" y="112" width="196" height="188" fill="url(#daylight)"/>
    <path d="M222 262V176H270V196H330V164H380V262Z" fill="#c3d3df"/><rect x="222" y="262" width="196" height="38" fill="#dcdcd6"/>
    <g opacity=".8">${drawTree(374, 270, 0.46, getOscillation(phase, 2))}</g>
    <path d="M222 112H418V300H222ZM222 142H418M262 142V300M378 142V300M320 142V300" stroke="#272d37" stroke-width="5" fill="none"/>
    <path d="M311 208V246M329 208V246" stroke="#c69a45" stroke-width="4"/>
    <path d="M222 303H418L500 460H140Z" fill="url(#reflection)"/><path d="M258 304H382L398 330H242Z" fill="#4b4f59"/>`;
}

function drawMailboxesAndLift(): string {
  const mailboxes = repeatShape(20, (index) => {
    const left = 22 + (index % 4) * 27;
    const top = 120 + Math.floor(index / 4) * 34;
    return `<g fill="#cfa555" stroke="#7d6026" stroke-width="1.5">${drawWallPanel(left, left + 27, top, top + 34)}</g>
      <g fill="#5d471c">${drawWallPanel(left + 6, left + 21, top + 8, top + 12)}</g>`;
  });
  return `${mailboxes}${defineGradient('steel', '#dbe0e5', '#939ca8')}
    <g transform="matrix(-1 0 0 1 640 0)">
      <g fill="#1f2c31">${drawWallPanel(24, 116, 78, 402)}${drawWallPanel(56, 88, 44, 68)}</g>
      <g fill="url(#steel)">${drawWallPanel(31, 74, 88, 402)}${drawWallPanel(76, 111, 88, 402)}${drawWallPanel(124, 132, 200, 246)}</g>
      <path d="M67 91 72 82 77 95Z" fill="#ffb648"/><circle cx="128" cy="210" r="2.5" fill="#ffb648"/>
    </g>`;
}

function drawPendant(x: number): string {
  return `<path d="M${x} 0V52" stroke="#3a342e" stroke-width="2"/>
    <circle cx="${x}" cy="68" r="26" fill="#ffd88a" filter="url(#glow)"/><circle cx="${x}" cy="68" r="17" fill="#fffbea"/>
    <rect x="${x - 6}" y="46" width="12" height="8" rx="2" fill="#b58a3c"/>`;
}

function drawResident(phase: number): string {
  return `<g transform="translate(292 410)">
    <ellipse cy="2" rx="40" ry="8" opacity=".2"/>
    <path d="M-11 -84 -12 -8M11 -84 13 -8" stroke="#2c3549" stroke-width="16"/>
    <path d="M-19 -2h9M11 -2h9" stroke="#f7f5f0" stroke-width="10"/>
    <g transform="rotate(${getOscillation(phase, 1.5)} 0 -80)">
      <path d="M-20 -186C-22 -218 22 -218 20 -186L24 -156H-24Z" fill="#3a251e"/>
      <path d="M-25 -150 -34 -92" stroke="#a8433b" stroke-width="14"/><circle cx="-35" cy="-83" r="6" fill="#dda57f"/>
      <path d="M-43 -68Q-35 -98 -27 -68" stroke="#a58a5c" stroke-width="2.5" fill="none"/><path d="M-53 -70H-18L-15 -30H-56Z" fill="#eadab8"/>
      <path d="M-28 -150Q-26 -163 0 -165 26 -163 28 -150L27 -70H-27Z" fill="#c25146"/>
      <path d="M-9 -165H9L4 -70H-4Z" fill="#f6eee0"/><path d="M0 -174V-163" stroke="#c88f6b" stroke-width="11"/>
      <ellipse cy="-186" rx="14" ry="17" fill="#dda57f"/><path d="M-16 -186Q-16 -208 2 -206 18 -204 16 -186L5 -198Z" fill="#3a251e"/>
      <path d="M-5 -186v1M6 -186v1M-3 -177q3.5 2 7 0" stroke="#3a251e" stroke-width="2" fill="none"/>
      <path d="M25 -150 36 -116 20 -122" stroke="#a8433b" stroke-width="14" fill="none"/>
      <rect x="7" y="-143" width="12" height="20" rx="2" fill="#222a36"/><circle cx="14" cy="-124" r="6" fill="#dda57f"/>
    </g>
  </g>`;
}

export function drawLobby(phase: number): string {
  return drawFrame(`${drawRoom()}${drawEntrance(phase)}${drawMailboxesAndLift()}
    ${drawPendant(214)}${drawPendant(426)}
    ${drawPottedPlant(184, 318, 0.55)}${drawPottedPlant(456, 318, 0.55)}
    ${drawResident(phase)}${drawPottedPlant(590, 500, 1.1, getOscillation(phase, 1))}`);
}
