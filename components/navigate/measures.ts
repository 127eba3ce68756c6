/** "80 m", "1.3 km" or "124 km" */
export function distanceText(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  if (rounded < 1_000) return `${rounded} m`;
  return `${(metres / 1_000).toFixed(metres < 99_950 ? 1 : 0)} km`;
}

/** "4 min" or "1 h 5 min" */
export function durationText(seconds: number): string {
  const minutes = Math.max(1, Math.round(seconds / 60));
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

const COMPASS = [
  'North',
  'North-east',
  'East',
  'South-east',
  'South',
  'South-west',
  'West',
  'North-west',
];

export function compassText(bearing: number): string {
  return COMPASS[Math.round(bearing / 45)] ?? 'North';
}
