#demo-panel {
  .login {
    display: flex;
    align-items: center;
    gap: 12px;
    margin: 0 -6px;
    padding: 8px 10px;
    border: 1px solid transparent;
    border-radius: 14px;
    text-align: left;
    &:hover {
      background: var(--raised);
    }
    &:first-of-type {
      border-color: var(--primary);
      background: var(--raised);
    }
    img {
      width: 44px;
      height: 44px;
      border-radius: 50%;
    }
    span {
      display: grid;
    }
  }

  .labels {
    display: flex;
    flex-wrap: wrap;
    align-items: center;
    justify-content: space-between;
    gap: 4px;
  }
  .link {
    height: var(--control-height);
    margin: -8px -8px -4px;
    padding: 0 8px;
    color: var(--primary);
    font-size: 13px;
  }
  .chips {
    display: flex;
    flex-wrap: wrap;
    gap: 6px;
    width: 100%;
  }
  .chips.codes {
    display: grid;
    grid-template-columns: repeat(3, 1fr);
    max-height: 156px;
    overflow-y: auto;
  }
  .chips .chip {
    flex: auto;
    max-width: 160px;
    gap: 3px;
    padding: 0 4px;
    white-space: nowrap;
    &.scanned {
      border-color: var(--good);
      background: none;
      color: var(--good);
    }
    &[aria-pressed='true'] {
      border-color: var(--primary);
      background: var(--primary);
      color: var(--page);
    }
  }
  .labels + .switch {
    margin-top: 4px;
    padding-top: 10px;
    border-top: 1px solid var(--raised);
  }

  .segments {
    display: flex;
    padding: 2px;
    border-radius: 99px;
    background: var(--page);
    button {
      min-height: calc(var(--control-height) - 6px);
      padding: 0 12px;
      border-radius: 99px;
      color: var(--muted);
      font-size: 13px;
    }
    [aria-pressed='true'] {
      background: var(--line);
      color: var(--ink);
    }
  }

  .receipts {
    display: flex;
    flex: 1 1 0;
    flex-direction: column;
    gap: 6px;
    overflow-y: auto;
    scrollbar-width: thin;
    li {
      display: flex;
      align-items: center;
      gap: 10px;
    }
    li > span {
      display: grid;
      flex: 1;
      overflow-wrap: anywhere;
    }
    img {
      width: 36px;
      height: 36px;
      border-radius: 8px;
      object-fit: cover;
    }
    .empty {
      margin: auto 32px;
      color: var(--muted);
      font-size: 13px;
      text-align: center;
    }
  }

  .reply {
    display: flex;
    gap: 6px;
    height: max(36px, var(--control-height));
    input {
      flex: 1;
      min-width: 0;
      padding: 0 14px;
      border: 1px solid var(--control);
      border-radius: 99px;
      background: var(--page);
    }
    input::placeholder {
      color: var(--muted);
    }
    button {
      display: grid;
      place-items: center;
      aspect-ratio: 1;
      border-radius: 50%;
      background: var(--primary);
    }
  }
}
