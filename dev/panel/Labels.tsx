import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import { fold, Section } from './controls';
import type { Hand } from './hand';
import { allowCamera } from './permissions';
import type { Situation } from './situation';

export function Labels({ hand, situation }: { hand: Hand; situation: Situation }): ReactElement {
  const { codes: held, webcam } = useStore(hand.state);
  const { stop, rows, wrongLabels } = situation;

  function hold(codes: string[]): void {
    allowCamera(hand, true);
    hand.hold(codes);
    fold();
  }

  const chip = (code: string, name: string, scanned = false): ReactElement => (
    <button
      key={code}
      className={scanned ? 'chip scanned' : 'chip'}
      aria-pressed={held.includes(code)}
      disabled={webcam}
      title={code}
      onClick={() => hold(held.includes(code) ? [] : [code])}
    >
      {scanned && (
        <Icon name="checkmark" size={13} colour={held.includes(code) ? 'page' : 'good'} />
      )}
      {name}
    </button>
  );

  return (
    <Section title="Hold up a label" aside={<small>{stop?.venue.name ?? 'At the dairy'}</small>}>
      {rows.map(({ kind, labels }) => {
        const left = labels.filter(({ scanned }) => !scanned).map(({ code }) => code);
        return (
          <div key={kind} className="labels" role="group" aria-label={`To ${kind}`}>
            <h3>To {kind}</h3>
            {left.length > 1 && !webcam && (
              <button className="link" onClick={() => hold(left)}>
                Each in turn
              </button>
            )}
            <div className="chips codes">
              {labels.map(({ code, scanned }) => chip(code, code, scanned))}
              {labels.length === 0 && <small>None</small>}
            </div>
          </div>
        );
      })}
      <div className="labels" role="group" aria-label="Wrong kegs">
        <h3>Wrong kegs</h3>
        <div className="chips">{wrongLabels.map(({ code, name }) => chip(code, name))}</div>
      </div>
    </Section>
  );
}
