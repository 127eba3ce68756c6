/** The daily timetable. The streets are Melbourne's; the venues and their people are invented. */
import { placeOn, type StreetName } from '@/dev/streets/grid';
import type { Coordinates } from '@/domain/model';
import type { Motif } from './avatars/emblem';
import { NOOR, OMAR, TESS, type CastDairy, type CastDriver } from './cast';

export interface Call extends Coordinates {
  venue: string;
  motif: Motif;
  contact: string;
  address: string;
  /** Its standing order. */
  kegs: number;
  /** In minutes from the start of the driver's shift. */
  opens: number;
  closes: number;
}

export interface Round {
  name: string;
  driver: CastDriver & { dairy: CastDairy };
  daysOfHistory: number;
  calls: Call[];
}

export const SHIFT_STARTS_MINUTES = 5 * 60 + 30;

type Row = [string, Motif, string, number, StreetName, number, number, number, number];

function call([venue, motif, contact, door, street, along, kegs, opens, closes]: Row): Call {
  const address = `${door} ${street}, Melbourne`;
  return { venue, motif, contact, address, ...placeOn(street, along), kegs, opens, closes };
}

// prettier-ignore
const CALLS = {
  // Venue, emblem, contact, street number, street, how far along it, kegs, opens, closes
  city: [
    ['The Punctual Quokka',    'cup',      'Mina',  562, 'Lonsdale Street',        0.18, 2,   0,  90],
    ['Tardy Platypus',         'bean',     'Joel',  468, 'Little Bourke Street',   0.3,  3,   0,  30],
    ['Numbat & Crumb',         'loaf',     'Thuy',   31, 'Hardware Lane',          0.25, 4,  30, 105],
    ['Galah Gazette Espresso', 'takeaway', 'Nikos',  48, 'Queen Street',           0.18, 3,  45, 120],
    ['Café Potoroo',           'teapot',   'Inès',   19, 'Degraves Street',        0.5,  2,  60, 135],
    ['Tram Stop Zero',         'tram',     'Mei',   141, 'Swanston Street',        0.32, 4,  75, 150],
    ['Bilby’s Third Cup',      'cup',      'Rosa',  118, 'Flinders Lane',         0.81, 3,  90, 165],
    ['Frogmouth Night Bakery', 'moon',     'Hana',   44, 'Bourke Street',          0.94, 3, 105, 180],
  ],
  topUp: [
    ['Dunnart Doughnuts',      'doughnut', 'Arjun', 283, 'La Trobe Street',        0.56, 2, 300, 375],
    ['Hotel Pademelon',        'teapot',   'Priya', 226, 'Exhibition Street',      0.68, 3, 315, 390],
    ['Echidna & Saucer',       'cup',      'Hugo',  197, 'Little Bourke Street',   0.69, 1, 330, 405],
  ],
  westEnd: [
    ['The Learned Lyrebird',   'teapot',   'Greta', 305, 'William Street',         0.82, 3,   0,  90],
    ['Platform Ninety Kiosk',  'tram',     'Sina',  122, 'Spencer Street',         0.32, 2,  15, 105],
    ['Bandicoot Boardroom',    'takeaway', 'Elke',  527, 'Collins Street',         0.19, 4,  30, 120],
    ['Wharf Wallaby',          'loaf',     'Ayan',  432, 'Flinders Street',        0.31, 2,  45, 135],
  ],
  eastEnd: [
    ['Cassowary Cocoa Room',   'bean',     'Idris',  62, 'Collins Street',         0.92, 2,   0,  90],
    ['The Honourable Emu',     'cup',      'Bea',   215, 'Spring Street',          0.68, 3,  15, 105],
    ['Quoll & Quince',         'doughnut', 'Kenji', 154, 'Little Lonsdale Street', 0.8,  2,  30, 120],
  ],
} satisfies Record<string, Row[]>;

/** A driver's first round is the one that is loaded when the shift starts. */
export const ROUNDS: Round[] = [
  { name: 'City cafés', driver: TESS, daysOfHistory: 31, calls: CALLS.city.map(call) },
  { name: 'Fridge top-up', driver: TESS, daysOfHistory: 12, calls: CALLS.topUp.map(call) },
  { name: 'West end', driver: OMAR, daysOfHistory: 4, calls: CALLS.westEnd.map(call) },
  { name: 'East end', driver: NOOR, daysOfHistory: 4, calls: CALLS.eastEnd.map(call) },
];

export function callsOf(dairy: CastDairy): Call[] {
  return ROUNDS.filter(({ driver }) => driver.dairy === dairy).flatMap(({ calls }) => calls);
}
