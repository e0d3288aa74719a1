/** The layers of a visitor, in frame coordinates with x = 0 on the centre line. */
export interface Visitor {
  skinColor: string;
  hairColor: string;
  coatColor: string;
  skyColors: [top: string, bottom: string];
  isEvening?: boolean;
  backHair?: string;
  frontHair: string;
  clothing: string;
}

export const COURIER: Visitor = {
  skinColor: '#c68a5f',
  hairColor: '#2b1d19',
  coatColor: '#e8692f',
  skyColors: ['#7dbcec', '#e6f3f8'],
  frontHair: `<path d="M-58 146H-46L-51 196 -58 186ZM58 146H46L51 196 58 186Z" fill="#2b1d19"/>
    <path d="M-55 150H55V170Q0 156 -55 170Z" opacity=".13"/>
    <path d="M-61 152C-64 76 64 76 61 152Z" fill="#23395d"/>
    <path d="M14 96C46 101 62 122 61 152H38Q38 114 14 96Z" opacity=".18"/>
    <path d="M-70 160Q-62 135 0 135T70 160Q0 146 -70 160Z" fill="#182843"/>
    <path d="M0 107 11 113V125L0 131 -11 125V113Z" fill="#f7b545"/>`,
  clothing: `<path d="M-30 278Q0 306 30 278L0 336Z" fill="#23395d"/>
    <path d="M-29 268 0 326 -34 316 -52 286ZM29 268 0 326 34 316 52 286Z" fill="#c9511e"/>
    <path d="M0 328V480" stroke="#a84217" stroke-width="4"/>
    <path d="M-84 297 -68 292V480H-84ZM84 297 68 292V480H84Z" fill="#e9edf0"/>
    <g transform="rotate(-2 0 420)">
      <path d="M-88 356H88L106 380H-106Z" fill="#e6bd88"/>
      <rect x="-106" y="380" width="212" height="120" fill="#d0a066"/>
      <path d="M-13 356H13L16 380V418H-16V380Z" fill="#f3dcb4"/>
      <rect x="26" y="424" width="54" height="38" rx="3" fill="#fbfaf6"/>
      <path d="M33 449H74" stroke="#333a45" stroke-width="14" stroke-linecap="butt" stroke-dasharray="2 2 4 2 1 3"/>
      <path d="M34 433H60" stroke="#8992a0" stroke-width="3"/>
      <path d="M-62 456V434M-69 441 -62 433 -55 441M-42 456V434M-49 441 -42 433 -35 441" stroke="#7d5a33" stroke-width="3" fill="none"/>
      <path d="M-113 424H-92M-116 439H-86M-116 454H-88M-113 469H-95M113 424H96M116 439H92M116 454H93M113 469H98" stroke="#b87b52" stroke-width="14"/>
    </g>`,
};

const FRIEND: Visitor = {
  skinColor: '#f2c6a5',
  hairColor: '#7d3b22',
  coatColor: '#21807c',
  skyColors: ['#9fc4ea', '#fde6c4'],
  backHair: `<path d="M0 98C-74 96 -82 170 -80 214S-104 290 -70 316H70C104 290 80 256 80 214S74 96 0 98Z" fill="#662e1a"/>`,
  frontHair: `<path d="M14 128C0 160 -34 166 -60 190 -74 124 -34 100 6 102 54 102 72 140 60 192 44 168 24 156 14 128Z" fill="#7d3b22"/>
    <g fill="none" stroke="#e9b949" stroke-width="3"><circle cx="-58" cy="217" r="7"/><circle cx="58" cy="217" r="7"/></g>`,
  clothing: `<path d="M-31 282Q0 316 31 282L40 480H-40Z" fill="#f8f1e4"/>
    <path d="M-31 276 -8 420 -66 334 -50 322 -64 298ZM31 276 8 420 66 334 50 322 64 298Z" fill="#186460"/>
    <g transform="translate(72 384) rotate(12)">
      <path d="M-72 -14 0 -40 72 -14 10 130H-10Z" fill="#d9b686"/>
      <path d="M0 20Q-70 0 -66 -52 -20 -40 0 20ZM0 20Q70 0 66 -52 20 -40 0 20ZM0 0Q-26 -44 0 -76 26 -44 0 0Z" fill="#4c9560"/>
      <g stroke-width="16" stroke-dasharray="0 13.6">
        <g fill="#ef6f8e" stroke="#ef6f8e"><circle cx="-36" cy="-10" r="13"/><circle cx="20" cy="-36" r="13"/></g>
        <g fill="#fff6ee" stroke="#fff6ee"><circle cx="-18" cy="-38" r="13"/><circle cx="38" cy="-6" r="13"/></g>
        <circle cy="-4" r="13" fill="#f9a65a" stroke="#f9a65a"/>
      </g>
      <path d="M-36 -10h0M20 -36h0M-18 -38h0M38 -6h0M0 -4h0" stroke="#fbd44f" stroke-width="13"/>
      <path d="M-66 2 30 40 10 130H-10Z" fill="#e2c397"/><path d="M66 2 -30 50 -10 130H10Z" fill="#efd6af"/>
    </g>`,
};

const NEIGHBOUR: Visitor = {
  skinColor: '#e7b394',
  hairColor: '#a6a9ae',
  coatColor: '#4c5670',
  skyColors: ['#a9b8c9', '#e9edf0'],
  frontHair: `<path d="M-56 190C-72 130 -44 102 0 104 46 100 72 132 56 190L46 150Q30 128 8 136 -24 144 -42 138Z" fill="#d4d6da"/>
    <path d="M0 216Q-20 210 -28 228 -10 228 0 223 10 228 28 228 20 210 0 216Z" fill="#d4d6da"/>
    <g fill="#ffffff22" stroke="#3a2f2c" stroke-width="3">
      <rect x="-42" y="174" width="35" height="28" rx="11"/><rect x="7" y="174" width="35" height="28" rx="11"/>
      <path d="M-7 185Q0 180 7 185M-42 184 -56 181M42 184 56 181"/>
    </g>`,
  clothing: `<path d="M-38 280 6 420 -72 336 -58 324 -70 296ZM38 280 -6 420 72 336 58 324 70 296Z" fill="#3b445b"/>
    <path d="M-34 300H6L0 440H-44Z" fill="#9c2f37"/>
    <path d="M-40 400H1M-42 416H0" stroke="#e4b65e" stroke-width="6" stroke-linecap="butt"/>
    <path d="M-38 262Q0 286 38 262 54 280 46 302 0 334 -46 302 -54 280 -38 262Z" fill="#b93c45"/>
    <path d="M-40 286Q0 310 40 284" stroke="#9c2f37" stroke-width="4" fill="none"/>
    <path d="M22 420h0M22 460h0" stroke="#262c3c" stroke-width="13"/>`,
};

const EVENING_GUEST: Visitor = {
  skinColor: '#94603f',
  hairColor: '#1f1618',
  coatColor: '#e7b23c',
  skyColors: ['#4a4f9c', '#ffb38a'],
  isEvening: true,
  backHair: `<circle cy="160" r="72" fill="#1f1618" stroke="#1f1618" stroke-width="40" stroke-dasharray="0 26.6"/>`,
  frontHair: `<path d="M-58 176C-66 90 66 90 58 176Q44 138 0 138T-58 176Z" fill="#1f1618"/>
    <path d="M-58 160Q-42 122 0 122T58 160" stroke="#df5b57" stroke-width="11" fill="none"/>
    <path d="M-58 209h0M58 209h0" stroke="#f6dc8d" stroke-width="8"/>`,
  clothing: `<path d="M-30 268Q0 322 30 268 66 274 64 298 36 336 0 338 -36 336 -64 298 -66 274 -30 268Z" fill="#cd9526"/>
    <path d="M-17 332 -20 396M17 332 21 386" stroke="#fbf3df" stroke-width="5"/>
    <path d="M-82 305Q-68 390 -84 480M82 305Q68 390 84 480" stroke="#33405a" stroke-width="19" fill="none"/>`,
};

export const OTHER_VISITORS = [FRIEND, NEIGHBOUR, EVENING_GUEST];
