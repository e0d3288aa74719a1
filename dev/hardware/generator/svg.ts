/** Draws one frame of a loop. `phase` runs from 0 to 1. */
export type Scene = (phase: number) => string;

export function repeatShape(count: number, drawShape: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => drawShape(index)).join('');
}

/** Returns a sine wave that completes `cycleCount` cycles per loop. */
export function getOscillation(phase: number, amplitude: number, cycleCount = 1): number {
  return amplitude * Math.sin(2 * Math.PI * cycleCount * phase);
}

export function defineGradient(id: string, topColor: string, bottomColor: string): string {
  return `<linearGradient id="${id}" x2="0" y2="1">
    <stop stop-color="${topColor}"/><stop offset="1" stop-color="${bottomColor}"/>
  </linearGradient>`;
}

/** Wraps `content` in a 640 by 480 document with a lens vignette. */
export function drawFrame(content: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="640" height="480" stroke-linecap="round" stroke-linejoin="round">
    <filter id="defocus"><feGaussianBlur stdDeviation="2.2"/></filter>
    <filter id="glow" filterUnits="userSpaceOnUse" x="-640" y="-480" width="1280" height="960"><feGaussianBlur stdDeviation="8"/></filter>
    <radialGradient id="vignette" r=".75">
      <stop offset=".55" stop-color="#10142800"/><stop offset="1" stop-color="#10142866"/>
    </radialGradient>
    ${content}
    <rect width="640" height="480" fill="url(#vignette)"/>
  </svg>`;
}

/** `x` and `y` locate the base of the trunk. */
export function drawTree(x: number, y: number, scale: number, angle = 0): string {
  return `<g transform="translate(${x} ${y}) scale(${scale}) rotate(${angle})">
    <path d="M-8 0 -5 -110H5L8 0Z" fill="#5b4434"/>
    <path d="M0 -62 -28 -104M0 -74 26 -112" stroke="#5b4434" stroke-width="6"/>
    <g fill="#35704a"><circle cx="-44" cy="-128" r="42"/><circle cx="44" cy="-132" r="44"/><circle cy="-160" r="60"/></g>
    <g fill="#4b8c55"><circle cx="-42" cy="-146" r="34"/><circle cx="30" cy="-158" r="38"/><circle cx="-8" cy="-184" r="40"/></g>
    <g fill="#6ba863"><circle cx="-50" cy="-156" r="19"/><circle cx="-16" cy="-196" r="24"/><circle cx="22" cy="-172" r="17"/></g>
  </g>`;
}

/** `x` and `y` locate the base of the pot. */
export function drawPottedPlant(x: number, y: number, scale: number, angle = 0): string {
  const leaves = repeatShape(9, (index) => {
    const transform = `translate(0 -48) rotate(${(index - 4) * 14 + angle}) scale(${1 - (index % 2) * 0.22})`;
    const color = ['#2c6544', '#4f9a5f', '#3b7f51'][index % 3];
    return `<path transform="${transform}" d="M0 0C-6 -50 -26 -84 0 -128 26 -84 6 -50 0 0Z" fill="${color}"/>`;
  });
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <ellipse rx="34" ry="7" opacity=".2"/>${leaves}
    <path d="M-30 -56H30L22 0H-22Z" fill="#39414f"/><path d="M10 -56H30L22 0H8Z" opacity=".2"/>
    <rect x="-33" y="-60" width="66" height="9" rx="3" fill="#4a5464"/>
  </g>`;
}

/** Draws a car from the front. `x` and `y` locate the ground between its wheels. */
export function drawCar(x: number, y: number, scale: number, color: string): string {
  const rightHalf = `<rect x="56" y="-34" width="26" height="36" rx="7" fill="#171a21"/>
    <rect x="76" y="-92" width="22" height="12" rx="5" fill="${color}"/>
    <path d="M-1 -130H42Q56 -130 61 -118L74 -82Q87 -74 87 -56V-26Q87 -15 76 -15H-1Z" fill="${color}"/>
    <path d="M-1 -122H41Q50 -122 53 -114L63 -85H-1Z" fill="#25344a"/>
    <path d="M44 -58 78 -65Q82 -50 72 -48H48Z" fill="#fff8dc"/>
    <path d="M-1 -58H34L30 -43H-1ZM-1 -34H62L68 -21H-1Z" fill="#1d222c"/>`;
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <ellipse rx="104" ry="13" opacity=".5" filter="url(#glow)"/>
    ${rightHalf}<g transform="scale(-1 1)">${rightHalf}</g>
    <path d="M-24 -122H4L-18 -85H-46ZM-62 -79H62L68 -71H-68Z" fill="#fff" opacity=".16"/>
    <rect x="-21" y="-36" width="42" height="11" rx="2" fill="#eef0f2"/>
  </g>`;
}
