/** The panel's own small controls. The app's are sized for gloved thumbs. */
import { useState, type ReactElement, type ReactNode } from 'react';
import { createStore } from 'zustand/vanilla';
import { Icon, type IconName } from '@/components/ui/Icon';
import type { Colour } from '@/theme/palette';

export const panelState = createStore(() => ({
  /** Matters only in a window too narrow for both the phone and the panel. */
  unfolded: false,
  error: null as string | null,
}));

export const fold = (): void => panelState.setState({ unfolded: false });

/** Shows a failure at the top of the panel. */
export function attempt(work: () => Promise<unknown>): Promise<unknown> {
  panelState.setState({ error: null });
  return work().catch(({ message }: Error) =>
    panelState.setState({ error: message, unfolded: true }),
  );
}

interface ActionProps {
  icon: IconName;
  label: string;
  busyLabel?: string;
  danger?: boolean;
  disabled?: boolean;
  run: () => Promise<unknown>;
}

export function Action({
  icon,
  label,
  busyLabel = label,
  danger,
  disabled,
  run,
}: ActionProps): ReactElement {
  const [busy, setBusy] = useState(false);
  async function press(): Promise<void> {
    setBusy(true);
    await attempt(run);
    setBusy(false);
  }
  return (
    <button
      className={danger ? 'action danger' : 'action'}
      disabled={busy || disabled}
      onClick={press}
    >
      <Icon name={icon} size={16} colour={danger ? 'bad' : 'soft'} />
      <span>{busy ? busyLabel : label}</span>
    </button>
  );
}

interface SwitchProps {
  icon: IconName;
  colour?: Colour;
  label: string;
  detail?: string;
  on: boolean;
  onChange: (on: boolean) => void;
}

export function Switch({
  icon,
  colour = 'muted',
  label,
  detail,
  on,
  onChange,
}: SwitchProps): ReactElement {
  return (
    <button
      className="switch"
      role="switch"
      aria-label={label}
      aria-checked={on}
      onClick={() => onChange(!on)}
    >
      <Icon name={icon} size={18} colour={colour} />
      <strong>{label}</strong>
      <small>{detail}</small>
    </button>
  );
}

export function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <section aria-label={title}>
      <header>
        <h2>{title}</h2>
        {aside}
      </header>
      {children}
    </section>
  );
}

export function Hint({ children }: { children: string }): ReactElement {
  return (
    <div className="hint">
      <Icon name="arrow-forward-circle" size={20} colour="primary" />
      <p>{children}</p>
    </div>
  );
}
