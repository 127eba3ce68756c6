/* Colours are the app's palette, which mountPanel.ts sets as variables. */

#demo-panel {
  --control-height: 32px;
  @media (pointer: coarse) {
    --control-height: 48px;
  }

  header {
    display: flex;
    align-items: center;
    gap: 6px;
  }
  h1,
  h2 {
    flex: 1 0 auto;
    font-family: Inter_800ExtraBold, sans-serif;
  }
  h1 {
    padding-left: 4px;
    font-size: 21px;
  }
  h2 {
    color: var(--muted);
    font-size: 13px;
    letter-spacing: 0.06em;
    text-transform: uppercase;
  }
  h3 {
    color: var(--soft);
    font-size: 13px;
  }
  strong,
  button {
    font-family: Inter_600SemiBold, sans-serif;
    font-weight: normal;
  }
  small {
    color: var(--muted);
    font:
      13px/1.35 Inter_400Regular,
      sans-serif;
  }
  :focus-visible {
    outline: 2px solid var(--ink);
    outline-offset: -2px;
  }
  button:enabled:hover {
    filter: brightness(1.25);
  }
  button:enabled:active,
  button:disabled {
    opacity: 0.6;
  }

  section {
    display: flex;
    flex: none;
    flex-direction: column;
    gap: 8px;
    padding: 12px 14px;
    border: 1px solid var(--line);
    border-radius: 20px;
    background: var(--card);
  }
  section:has(.receipts) {
    flex: 1 0 calc(var(--control-height) * 6);
    min-height: 0;
  }

  .hint,
  [role='alert'] {
    display: flex;
    flex: none;
    align-items: center;
    gap: 8px;
    min-height: 52px;
    padding: 6px 14px;
    border-radius: 16px;
    background: color-mix(in srgb, var(--primary) 14%, transparent);
  }
  [role='alert'] {
    background: color-mix(in srgb, var(--alarm) 14%, transparent);
    color: var(--bad);
  }

  .action,
  .chip {
    display: flex;
    align-items: center;
    justify-content: center;
    gap: 6px;
    min-height: var(--control-height);
    padding: 0 11px;
    border: 1px solid var(--control);
    border-radius: 99px;
    background: var(--raised);
    font-size: 13px;
  }
  .action.danger {
    border-color: var(--alarm);
    color: var(--bad);
  }
  .close {
    flex: none;
    width: 40px;
    height: var(--control-height);
  }

  .switch {
    display: flex;
    align-items: center;
    gap: 8px;
    min-height: calc(var(--control-height) - 4px);
    border-radius: 12px;
    outline-offset: 4px;
    text-align: left;
    strong {
      flex: none;
    }
    small {
      flex: 1;
    }
    &::after {
      content: '';
      flex: none;
      width: 40px;
      height: 24px;
      border-radius: 12px;
      background: radial-gradient(circle, var(--ink) 8.5px, transparent 9.5px) 0 / 24px no-repeat
        var(--control);
      transition: background 0.15s;
    }
    &[aria-checked='true']::after {
      background-color: var(--good);
      background-position: 100%;
    }
  }
}
