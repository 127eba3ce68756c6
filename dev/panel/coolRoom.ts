/** What the camera sees with no label held up: empties on a pallet, ready for a pickup photo. */

function keg(x: number, y: number, scale: number): string {
  return `<g transform="translate(${x} ${y}) scale(${scale})">
    <ellipse cy="2" rx="44" ry="7" fill="#0B1120" opacity=".35"/>
    <rect x="-9" y="-150" width="18" height="18" rx="3" fill="#0284C7"/>
    <rect x="-38" y="-136" width="76" height="134" rx="12" fill="url(#steel)"/>
    <path d="M-36-128v-22q0-8 8-8h56q8 0 8 8v22" fill="none" stroke="#475569" stroke-width="6"/>
    <path d="M-38-112h76M-38-30h76" stroke="#475569" stroke-width="3" opacity=".6"/>
    <rect x="-39" y="-14" width="78" height="15" rx="4" fill="#1E293B"/>
    <rect x="-38" y="-94" width="76" height="44" fill="#0EA5E9"/>
    <path d="M0-87c5 8 10 13 10 19a10 10 0 0 1-20 0c0-6 5-11 10-19z" fill="#FFFFFF"/>
    <rect x="-26" y="-132" width="7" height="116" fill="#FFFFFF" opacity=".3"/>
  </g>`;
}

const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="900" height="1200" viewBox="0 0 360 480">
  <defs>
    <linearGradient id="steel">
      <stop stop-color="#7C8BA1"/><stop offset=".3" stop-color="#F1F5F9"/><stop offset="1" stop-color="#64748B"/>
    </linearGradient>
    <pattern id="tiles" width="48" height="48" patternUnits="userSpaceOnUse">
      <rect width="48" height="48" fill="#5B8A8C"/>
      <path d="M0 1h48M0 25h48M1 0v24M25 24v24" stroke="#79A5A5" stroke-width="2"/>
    </pattern>
    <radialGradient id="lamp" cy=".42" r=".75">
      <stop offset=".3" stop-color="#0B1120" stop-opacity="0"/><stop offset="1" stop-color="#0B1120" stop-opacity=".7"/>
    </radialGradient>
  </defs>
  <rect width="360" height="310" fill="url(#tiles)"/>
  <rect y="300" width="360" height="180" fill="#57534E"/>
  <rect y="294" width="360" height="10" fill="#334155"/>
  <g transform="rotate(-2 180 110)">
    <rect x="122" y="92" width="116" height="34" rx="3" fill="#FEF3C7"/>
    <text x="180" y="114" text-anchor="middle" font-family="sans-serif" font-size="13" font-weight="bold" fill="#44403C">EMPTIES HERE</text>
  </g>
  <path d="M62 312h236l18 34H44z" fill="#B7895A"/>
  <path d="M44 346h272v26h-26v-16h-97v16h-26v-16H70v16H44z" fill="#8B6239"/>
  ${keg(106, 326, 0.92)}${keg(254, 326, 0.92)}${keg(180, 338, 1.04)}
  <rect width="360" height="480" fill="url(#lamp)"/>
</svg>`;

export const COOL_ROOM_URL = `data:image/svg+xml,${encodeURIComponent(drawing)}`;
