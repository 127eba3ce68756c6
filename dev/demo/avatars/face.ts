/** A person's portrait, on a 96-unit square that the app crops to a circle. */

// The lists differ in length, so stepping through them together seldom repeats a face.
const SKINS = ['#F2C6A0', '#C68A5E', '#8D5A3B', '#FAD9BF', '#DDA878'];
const HAIR_COLOURS = ['#8A3F1D', '#231A17', '#3F2A1E'];
const OUTFITS = [
  ['#BAE6FD', '#F97316'],
  ['#FDE68A', '#0F766E'],
  ['#C7D2FE', '#BE185D'],
  ['#BBF7D0', '#1D4ED8'],
];
const CROP = 'M29 44c-3-17 7-24 19-24s22 7 19 24c-2-7-5-10-7-12-7 3-17 3-24 0-2 2-5 5-7 12z';
const PARTING = 'M28 47c-3-19 8-27 20-27s23 8 20 27c-9-2-17-8-21-15-4 7-11 13-19 15z';
const HAIRSTYLES = [
  { behind: 'M58 30c16-4 20 16 14 36-8-4-12-16-14-36z', front: PARTING },
  { behind: 'M26 44c0-30 44-30 44 0l2 30H24z', front: PARTING },
  { behind: '', front: `${CROP}M30 50c2 26 34 26 36 0-4 9-9 12-18 12s-14-3-18-12z` },
  { behind: 'M39 17a9 9 0 1 0 18 0a9 9 0 1 0-18 0', front: PARTING },
  { behind: '', front: CROP },
  { behind: 'M22 38a26 25 0 1 0 52 0a26 25 0 1 0-52 0', front: CROP },
  { behind: 'M25 44c0-32 46-32 46 0v14q0 6-6 6H31q-6 0-6-6z', front: CROP },
];

export function drawFace(number: number): string {
  const from = <Item>(list: Item[]): Item => list[number % list.length]!;
  const [skin, hair, [ground, shirt]] = [from(SKINS), from(HAIR_COLOURS), from(OUTFITS)];
  const { behind, front } = from(HAIRSTYLES);
  return `<rect width="96" height="96" fill="${ground}"/>
    <path fill="${hair}" d="${behind}"/>
    <path fill="${shirt}" d="M14 96c0-17 14-24 34-24s34 7 34 24z"/>
    <path fill="${skin}" d="M41 60h14v13a7 7 0 0 1-14 0z"/>
    <ellipse fill="${skin}" cx="48" cy="46" rx="18" ry="21"/>
    <path fill="${hair}" d="${front}"/>
    <g fill="#231A17"><circle cx="41" cy="48" r="2"/><circle cx="55" cy="48" r="2"/></g>
    <path fill="#FFFFFF" d="M42 55h12a6 5 0 0 1-12 0z"/>`;
}
