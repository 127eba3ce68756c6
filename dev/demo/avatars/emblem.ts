/** A venue's badge, on a 96-unit square that the app crops to a circle. */

const COLOURS = [
  ['#F4B942', '#42280E'],
  ['#1F6F6B', '#FDF3DC'],
  ['#C8553D', '#FFF1E0'],
  ['#F6B8C4', '#5A2338'],
  ['#DCE8D0', '#2F5233'],
  ['#2E7D4F', '#FCE588'],
  ['#BBD5F2', '#1D3461'],
  ['#453A80', '#FFE8A3'],
  ['#F3E3C8', '#8A3B24'],
] as const;

// Class "line" is a stroke in the badge's ink, and "cut" one in its ground.
const MOTIFS = {
  cup: `<path d="M27 42h36v10a18 17 0 0 1-36 0z"/>
    <path class="line" d="M63 46h3a6 6 0 0 1 0 13h-5M28 74h35M39 35c-4-5 4-7 0-12M51 35c-4-5 4-7 0-12"/>`,
  bean: `<g transform="rotate(35 48 48)"><ellipse cx="48" cy="48" rx="18" ry="26"/>
    <path class="cut" d="M48 21c-12 18 12 36 0 54"/></g>`,
  loaf: `<path d="M21 56c0-15 12-24 27-24s27 9 27 24q0 8-8 8H29q-8 0-8-8z"/>
    <path class="cut" d="M38 41l-4 9M50 40l-4 10M62 42l-4 8"/>`,
  takeaway: `<path d="M32 36h32l-4 38H36zM35 22h26l2 6h4v5H29v-5h4z"/>
    <circle class="cut" cx="48" cy="54" r="5"/>`,
  teapot: `<path d="M36 68a19 19 0 1 1 24 0zM33 60q-9-4-13-20l7 1q3 6 8 7z"/>
    <circle cx="48" cy="29" r="4"/><path class="line" d="M65 44c14-2 13 16 0 16"/>
    <path class="cut" d="M38 43h20"/>`,
  tram: `<rect x="30" y="30" width="36" height="38" rx="8"/>
    <path class="line" d="M48 30v-8M39 22h18M39 69l-4 6M57 69l4 6"/>
    <path class="cut" d="M37 38h22v11H37zM48 38v11M38 59h1M57 59h1"/>`,
  moon: `<path d="M45 23a25 25 0 1 0 27 32a21 21 0 0 1-27-32zM63 27l2.5 6.5 6.5 2.5-6.5 2.5-2.5 6.5-2.5-6.5-6.5-2.5 6.5-2.5z"/>`,
  doughnut: `<path fill-rule="evenodd" d="M22 48a26 26 0 1 0 52 0a26 26 0 1 0-52 0M40 48a8 8 0 1 0 16 0a8 8 0 1 0-16 0"/>
    <path class="cut" d="M41 32l3-1M59 35l2 2M65 51l-1 3M50 65h3M35 59l2 2M31 45l1-3"/>`,
};

export type Motif = keyof typeof MOTIFS;

/** Neighbouring numbers get different colours. */
export function drawEmblem(motif: Motif, number: number): string {
  const [ground, ink] = COLOURS[number % COLOURS.length]!;
  return `<style>
      .line, .cut { fill: none; stroke-width: 4; stroke-linecap: round; stroke-linejoin: round }
      .line { stroke: ${ink} } .cut { stroke: ${ground} }
    </style>
    <rect width="96" height="96" fill="${ground}"/><g fill="${ink}">${MOTIFS[motif]}</g>`;
}
