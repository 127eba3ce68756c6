import colours from './colours.json';

/** Kept as JSON so that Tailwind and the app config read the same values as the components. */
export const palette = colours;

export type Colour = keyof typeof palette;

export const primaryGradient = [palette.primary, palette.azure] as const;
