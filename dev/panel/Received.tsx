import { useState, type ReactElement } from 'react';
import { timeOfDay } from '@/components/format';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { Colour } from '@/theme/palette';
import { attempt, fold, Section } from './controls';
import { askDesk } from './desk';
import { DESK_PATH, type DairySide, type Receipt } from './deskTypes';

const ICONS: Record<Receipt['kind'], { name: IconName; colour: Colour }> = {
  delivery: { name: 'checkmark-circle', colour: 'good' },
  notice: { name: 'notifications', colour: 'primary' },
  problem: { name: 'warning', colour: 'waiting' },
  rejected: { name: 'close-circle', colour: 'bad' },
  photo: { name: 'image', colour: 'lilac' },
  message: { name: 'chatbubble', colour: 'blossom' },
  position: { name: 'navigate', colour: 'primary' },
};

const SIDES = {
  dairy: { name: 'Dairy', empty: 'Scans, photos and problems show here once they sync.' },
  venues: { name: 'Venues', empty: 'A confirmed stop sends a notice, unless it is silent.' },
};

export function Received({
  driverId,
  side,
}: {
  driverId: string;
  side: DairySide | null;
}): ReactElement {
  const [shown, setShown] = useState<keyof typeof SIDES>('dairy');
  const receipts = side?.[shown] ?? [];
  const choice = (
    <div className="segments">
      {(['dairy', 'venues'] as const).map((key) => (
        <button key={key} aria-pressed={key === shown} onClick={() => setShown(key)}>
          {SIDES[key].name} {side?.[key].length || ''}
        </button>
      ))}
    </div>
  );

  return (
    <Section title="Received" aside={choice}>
      <ul className="receipts" tabIndex={0}>
        {receipts.map(({ kind, title, detail, at, photoPath }, index) => (
          <li key={photoPath ?? index}>
            <Icon {...ICONS[kind]} size={16} />
            <span>
              <strong>{title}</strong>
              <small>{detail}</small>
            </span>
            {photoPath && (
              <a href={`${DESK_PATH}/photos/${photoPath}`} target="_blank" rel="noreferrer">
                <img src={`${DESK_PATH}/photos/${photoPath}`} alt={`Photo from ${title}`} />
              </a>
            )}
            <small>{at ? timeOfDay(at) : 'Now'}</small>
          </li>
        ))}
        {receipts.length === 0 && <li className="empty">{SIDES[shown].empty}</li>}
      </ul>
      <Reply driverId={driverId} />
    </Section>
  );
}

function Reply({ driverId }: { driverId: string }): ReactElement {
  const [body, setBody] = useState('');
  async function send(): Promise<void> {
    await askDesk('reply', { driverId, body });
    setBody('');
    fold();
  }
  return (
    <form className="reply" action={async () => void (await attempt(send))}>
      <input
        aria-label="Reply as the dairy"
        placeholder="Reply as the dairy"
        value={body}
        onChange={({ target }) => setBody(target.value)}
      />
      <button aria-label="Send as the dairy" disabled={!body.trim()}>
        <Icon name="arrow-up" size={18} colour="page" />
      </button>
    </form>
  );
}
