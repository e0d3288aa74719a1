import {
  defineGradient,
  drawFrame,
  drawPottedPlant,
  drawTree,
  getOscillation,
  repeatShape,
} from './svg';
import type { Visitor } from './visitors';

const HOUSE_COLORS = ['#c07a5e', '#efe2cc', '#b9c7cf', '#e6cfae', '#b46a55'];
const DOOR_COLORS = ['#27496d', '#a53b3b', '#2f6b55', '#343a48', '#d9a441'];

function drawHouse(index: number): string {
  const roofY = 104 + (index % 2) * 12;
  return `<g transform="translate(${index * 132 - 10})">
    <rect x="14" y="${roofY - 44}" width="20" height="30" fill="#96604c"/>
    <path d="M0 ${roofY}l8 -26H124l8 26Z" fill="#5f6a7d"/>
    <rect y="${roofY}" width="132" height="220" fill="${HOUSE_COLORS[index]}"/>
    <path d="M0 ${roofY}H132M0 240H132" stroke="#faf5ea" stroke-width="6"/>
    <path d="M92 316V268a13 13 0 0 1 26 0V316Z" fill="${DOOR_COLORS[index]}" stroke="#faf5ea" stroke-width="4"/>
  </g>`;
}

function drawWindows(houseIndex: number, isEvening = false): string {
  return repeatShape(8, (index) => {
    const x = houseIndex * 132 + 5 + (index % 3) * 40;
    const y = 134 + Math.floor(index / 3) * 60;
    const color = isEvening && (index + houseIndex * 2) % 4 < 2 ? '#ffd887' : '#55708c';
    return `<rect x="${x}" y="${y}" width="22" height="35" fill="${color}" stroke="#faf5ea99" stroke-width="4"/>`;
  });
}

function drawStreet({ skyColors, isEvening }: Visitor): string {
  return `${defineGradient('sky', ...skyColors)}${defineGradient('path', '#d9d1c3', '#b3a896')}
    <rect x="-20" y="-20" width="680" height="520" fill="url(#sky)"/>
    <path d="M110 44H200M140 30H176M440 40H540M476 26H512" stroke="#fff" stroke-width="22" opacity=".55"/>
    ${repeatShape(5, drawHouse)}
    <rect y="316" width="640" height="14" fill="#cfcabf"/><rect y="330" width="640" height="50" fill="#78808c"/>
    <path d="M0 354H640" stroke="#eef0f0" stroke-width="3" stroke-dasharray="34 30"/>
    <rect y="378" width="640" height="120" fill="url(#path)"/>
    ${drawTree(116, 388, 1.2)}
    <path d="M516 390V150" stroke="#2b313d" stroke-width="7"/>
    <path d="M507 152 501 120 516 106 531 120 525 152Z" fill="#fff0c2" stroke="#2b313d" stroke-width="4"/>
    ${isEvening ? '<rect width="640" height="490" fill="#1c1f52" opacity=".5"/>' : ''}
    <mask id="unobstructed">
      <rect width="640" height="480" fill="#fff"/>
      <g filter="brightness(0)">${drawTree(116, 388, 1.2)}</g>
      <path d="M512 390V154H505L499 119H533L527 154H520V390Z"/>
    </mask>
    <g mask="url(#unobstructed)">${repeatShape(5, (index) => drawWindows(index, isEvening))}</g>
    ${isEvening ? '<circle cx="516" cy="134" r="22" fill="#ffe6a3" filter="url(#glow)"/>' : ''}
    <path d="M0 384H190M450 384H640" stroke="#262b36" stroke-width="5"/>
    <path d="M8 430H192M450 430H640" stroke="#262b36" stroke-width="124" stroke-linecap="butt" stroke-dasharray="4 16"/>`;
}

function drawPorchSide(): string {
  return `<rect x="-10" y="-10" width="52" height="500" fill="#ece3d3"/>
    <rect x="30" y="-10" width="14" height="500" fill="#cdbfa8"/>
    <path d="M-10 -10H60V16H52V28H-10Z" fill="#f6efe2"/>${drawPottedPlant(72, 520, 1.05)}`;
}

function drawEye(x: number, isClosed: boolean): string {
  if (isClosed) {
    return `<path d="M${x - 9} 188q9 6 18 0" stroke="#2a1c1a" stroke-width="2.5" fill="none"/>`;
  }
  return `<path d="M${x - 10} 189q10 -13 20 0q-10 9 -20 0Z" fill="#fffaf4"/>
    <circle cx="${x}" cy="188" r="5.2" fill="#33211c"/><circle cx="${x - 1.7}" cy="186" r="1.5" fill="#fff"/>
    <path d="M${x - 10} 189q10 -13 20 0" stroke="#2a1c1a" stroke-width="2" fill="none"/>`;
}

function drawHead({ skinColor, hairColor, frontHair }: Visitor, isBlinking: boolean): string {
  return `<g fill="${skinColor}">
      <ellipse cx="-56" cy="195" rx="9" ry="15"/><ellipse cx="56" cy="195" rx="9" ry="15"/>
      <path d="M-55 170C-55 96 55 96 55 170V198C55 240 26 264 0 264S-55 240 -55 198Z"/>
    </g>
    <path d="M42 136Q55 150 55 170V198C55 240 26 264 0 264 36 246 48 200 42 136Z" fill="#5a2412" opacity=".12"/>
    <path d="M-34 213h2M32 213h2" stroke="#e4574b" stroke-width="19" opacity=".16"/>
    ${drawEye(-23, isBlinking)}${drawEye(23, isBlinking)}
    <path d="M-35 173q11 -7 22 -2M35 173q-11 -7 -22 -2" stroke="${hairColor}" stroke-width="4" fill="none"/>
    <path d="M3 194 8 210Q1 217 -7 211" stroke="#5a2412" stroke-opacity=".35" stroke-width="2.5" fill="none"/>
    <path d="M-20 226Q0 231 20 226 15 245 0 245T-20 226Z" fill="#7c2b2b"/>
    <path d="M-17 228Q0 232 17 228L14 234Q0 238 -14 234Z" fill="#fffaf4"/>
    ${frontHair}`;
}

function drawVisitor(visitor: Visitor, phase: number): string {
  const headTransform = `rotate(${getOscillation(phase, 3) - 1} 0 260)`;
  const isBlinking = phase > 0.6 && phase < 0.64;
  return `${defineGradient('coatShade', '#ffffff22', '#00000033')}
  <g transform="translate(${320 + getOscillation(phase, 3)} ${getOscillation(phase, 1.5, 2) - 34}) scale(1.08)">
    <g transform="${headTransform}">${visitor.backHair ?? ''}</g>
    <g fill="${visitor.coatColor}"><path id="torso" d="M-30 278 -92 299C-134 314 -140 400 -146 500H146C140 400 134 314 92 299L30 278Z"/></g>
    <use href="#torso" fill="url(#coatShade)"/>
    <path d="M-102 372 -100 500M102 372 100 500" stroke="#000" stroke-opacity=".16" stroke-width="4"/>
    <path d="M-24 240V272L-31 282Q0 330 31 282L24 272V240Z" fill="${visitor.skinColor}"/>
    <path d="M-24 240V262Q0 286 24 268V240Z" fill="#5a2412" opacity=".22"/>
    ${visitor.clothing}
    <g transform="${headTransform}">${drawHead(visitor, isBlinking)}</g>
  </g>`;
}

/** The view from a door panel's camera. */
export function drawDoorway(visitor: Visitor, phase: number): string {
  // The blur is transparent at the edges, so it is drawn over a sharp copy.
  return drawFrame(`<g id="background">
      ${drawStreet(visitor)}${drawPorchSide()}<g transform="matrix(-1 0 0 1 640 0)">${drawPorchSide()}</g>
    </g>
    <use href="#background" filter="url(#defocus)"/>${drawVisitor(visitor, phase)}`);
}
