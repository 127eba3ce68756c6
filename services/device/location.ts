export type LocationDevice = object;
