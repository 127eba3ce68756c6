/** What a photo is of. Only pickup photos count toward a stop's limit. */
export type PhotoTarget =
  | { kind: 'pickup'; stopId: string }
  | { kind: 'issue'; stopId: string; issueId: string }
  | { kind: 'chat'; conversationId: string };
