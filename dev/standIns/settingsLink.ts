import { showNote } from './note';

export async function openSettings(): Promise<void> {
  showNote(
    'On a phone, this opens Settings. Here, use the demo panel or the icon beside the address bar.',
  );
}
