import { getDistance } from 'geolib';
import { driveVan, parkVan, vanPosition } from '@/dev/standIns/van';
import type { Coordinates } from '@/domain/model';
import type { StopView } from '@/domain/work/view';
import type { Account } from '@/services/account';
import { askDesk } from './desk';
import type { Login } from './deskTypes';

const LONGEST_DRIVE_METRES = 5_000;

const afterRender = (): Promise<void> => new Promise((done) => setTimeout(done));

/** Fills in the app's own form, as a password manager does, so that a refusal shows there. */
export async function signInAs({ email, password }: Login): Promise<void> {
  const fields = { username: email, 'current-password': password };
  let field: HTMLInputElement | null = null;
  for (const [purpose, text] of Object.entries(fields)) {
    field = document.querySelector(`input[autocomplete="${purpose}"]`);
    if (!field) throw new Error('The phone is not on its sign-in screen.');
    // React ignores a value that comes by the element's own setter, taking it for one that it set.
    Reflect.set(HTMLInputElement.prototype, 'value', text, field);
    field.dispatchEvent(new Event('input', { bubbles: true }));
    await afterRender();
  }
  field?.dispatchEvent(new KeyboardEvent('keydown', { key: 'Enter', bubbles: true }));
}

export async function signOut(account: Account): Promise<void> {
  if (await account.signOut()) return;
  throw new Error('Some work is not synced. Restore the signal, or sign out from Profile.');
}

export async function driveTo({ venue }: StopView): Promise<void> {
  const from = vanPosition.getState();
  // The browser may have put the van in another city.
  if (from && getDistance(from, venue) > LONGEST_DRIVE_METRES) return parkVan(venue);
  const streets = await askDesk<Coordinates[]>('streets', { from, to: venue });
  await driveVan([...streets, venue]);
}

export async function resetDemo(account: Account | null): Promise<void> {
  await account?.signOut(account.state.getState().driver?.outbox.unsynced.getState());
  await askDesk('reset', {});
  window.location.reload();
}
