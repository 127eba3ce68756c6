import { useState, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { Icon } from '@/components/ui/Icon';
import type { Launch } from '@/contexts/launch';
import type { Account } from '@/services/account';
import type { Readable } from '@/services/store';
import { resetDemo, signOut } from './actions';
import { Action, fold, Hint, panelState, Switch } from './controls';
import { DriverTools } from './DriverTools';
import type { Hand } from './hand';
import { Logins } from './Logins';
import { setSignal, signal } from './signal';
import type { ScreenInFront } from './situation';

interface Rig {
  hand: Hand;
  screens: Readable<ScreenInFront>;
}

export function Panel({ launching, ...rig }: Rig & { launching: Launch }): ReactElement {
  const { unfolded, error } = useStore(panelState);
  const services = useStore(launching);
  const account = typeof services === 'string' ? null : services.account;

  return (
    <>
      <button
        className="handle"
        aria-label="Demo panel"
        aria-expanded={unfolded}
        onClick={() => panelState.setState({ unfolded: true })}
      >
        Demo
      </button>
      {unfolded && <div className="scrim" onClick={fold} />}
      <aside aria-label="Demo panel" data-unfolded={unfolded}>
        <header>
          <h1>Demo</h1>
          <Commands account={account} />
          <button className="close" aria-label="Close the demo panel" onClick={fold}>
            <Icon name="close" size={22} />
          </button>
        </header>
        {error && <p role="alert">{error}</p>}
        {account && <Tools account={account} {...rig} />}
      </aside>
    </>
  );
}

function Tools({ account, ...rig }: Rig & { account: Account }): ReactElement {
  const { driver } = useStore(account.state);
  const on = useStore(signal);
  const signalSwitch = (
    <Switch
      icon={on ? 'cellular' : 'cloud-offline'}
      colour={on ? 'good' : 'waiting'}
      label="Signal"
      detail={on ? 'Cut it to work offline' : 'Cut, as in a basement'}
      on={on}
      onChange={setSignal}
    />
  );
  if (driver) return <DriverTools driver={driver} signalSwitch={signalSwitch} {...rig} />;
  return (
    <>
      <Hint>Pick a driver to sign in. Start with the first.</Hint>
      <section aria-label="On the road">{signalSwitch}</section>
      <Logins />
    </>
  );
}

function Commands({ account }: { account: Account | null }): ReactElement {
  const [asking, setAsking] = useState(false);
  if (!asking) {
    return (
      <>
        {account && <SwitchDriver account={account} />}
        <Action icon="refresh" label="Reset" run={async () => setAsking(true)} />
      </>
    );
  }
  return (
    <>
      <Action
        danger
        icon="trash"
        label="Erase all work"
        busyLabel="Resetting…"
        run={() => resetDemo(account)}
      />
      <Action icon="close" label="Keep" run={async () => setAsking(false)} />
    </>
  );
}

function SwitchDriver({ account }: { account: Account }): ReactElement | null {
  const { driver } = useStore(account.state);
  return driver && <Action icon="people" label="Switch driver" run={() => signOut(account)} />;
}
