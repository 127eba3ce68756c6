import { TURN_KINDS, type TurnKind } from '@/domain/navigation/route';

/** Valhalla's manoeuvre types, as numbered in its directions.proto. */
const MANOEUVRE_TYPES: Partial<Record<TurnKind, number[]>> = {
  depart: [1, 2, 3],
  arrive: [4, 5, 6],
  straight: [7, 8, 17, 22, 25],
  right: [9, 10, 11, 18, 20, 23, 37],
  u_turn: [12, 13],
  left: [14, 15, 16, 19, 21, 24, 38],
  roundabout: [26, 27],
  ferry: [28, 29],
};

export function turnKindOf(manoeuvreType: number): TurnKind {
  return TURN_KINDS.find((kind) => MANOEUVRE_TYPES[kind]?.includes(manoeuvreType)) ?? 'other';
}
