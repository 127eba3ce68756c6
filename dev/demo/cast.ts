/** Every dairy and person here is invented. Their passwords are in dev/logins.json. */

export interface CastDairy {
  name: string;
  contact: string;
  kegPrefix: string;
}

export interface CastDriver {
  email: string;
  name: string;
  dairy: CastDairy | null;
  rego: string | null;
  inactive?: true;
}

export const DAIRY_TIME_ZONE = 'Australia/Melbourne';

const DOZY_WOMBAT = { name: 'Dozy Wombat Dairy', contact: 'Dot at Dispatch', kegPrefix: 'KG' };
const TWO_BROLGAS = { name: 'Two Brolgas Creamery', contact: 'Val at the Dock', kegPrefix: 'TB' };

export const DAIRIES: CastDairy[] = [DOZY_WOMBAT, TWO_BROLGAS];

export const TESS = {
  email: 'tess@dozywombat.example',
  name: 'Tess Pailey',
  dairy: DOZY_WOMBAT,
  rego: 'DEMO01',
};
export const NOOR = {
  email: 'noor@twobrolgas.example',
  name: 'Noor Skimwell',
  dairy: TWO_BROLGAS,
  rego: 'DEMO02',
};
export const OMAR = {
  email: 'omar@dozywombat.example',
  name: 'Omar Churnley',
  dairy: DOZY_WOMBAT,
  rego: 'DEMO03',
};

export const DRIVERS: CastDriver[] = [
  TESS,
  NOOR,
  OMAR,
  { email: 'june@dozywombat.example', name: 'June Frothby', dairy: DOZY_WOMBAT, rego: null },
  {
    email: 'lachie@dozywombat.example',
    name: 'Lachie Curdham',
    dairy: DOZY_WOMBAT,
    rego: null,
    inactive: true,
  },
  { email: 'remy@unlinked.example', name: 'Remy Wheyford', dairy: null, rego: null },
];
