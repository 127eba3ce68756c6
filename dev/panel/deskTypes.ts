/** What passes between the panel and its desk, dev/launch/desk.ts. */
import type { KegState } from '@/domain/model';

export const DESK_PATH = '/desk';

export interface Login {
  name: string;
  avatarUrl: string;
  email: string;
  password: string;
  note: string;
}

export interface Receipt {
  kind: 'delivery' | 'notice' | 'problem' | 'rejected' | 'photo' | 'message' | 'position';
  title: string;
  detail: string;
  at: string | null;
  photoPath?: string | null;
}

/** The server's side of one driver's day. Lists are newest first. */
export interface DairySide {
  dairy: Receipt[];
  venues: Receipt[];
  kegs: { code: string; state: KegState; venue: string | null }[];
}
