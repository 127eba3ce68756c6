export type RouteMapProps = object;
