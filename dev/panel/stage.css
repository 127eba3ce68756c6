/* The page as a stage: its body is the phone, and the panel stands beside it. */

#demo-panel {
  position: relative;
  /* Above the app's sheets. */
  z-index: 20000;
  color: var(--ink);
  font:
    14px/1.35 Inter_400Regular,
    system-ui,
    sans-serif;
  color-scheme: dark;
}

#demo-panel aside {
  display: flex;
  flex-direction: column;
  gap: 10px;
  overflow-y: auto;
  scrollbar-width: thin;
}

@media (min-width: 800px) {
  html.demo-stage {
    --phone-height: min(844px, 100vh - 48px);
    display: flex;
    align-items: center;
    justify-content: center;
    gap: clamp(22px, 3vw, 48px);
    overflow: hidden;
    background: radial-gradient(circle at 38% 40%, var(--raised), var(--page) 65%);
  }

  html.demo-stage > body {
    flex: none;
    width: 390px;
    height: var(--phone-height);
    overflow: hidden;
    border-radius: 26px;
    background: var(--page);
    box-shadow:
      0 0 0 9px var(--scrim),
      0 0 0 11px var(--line),
      0 30px 80px var(--scrim);
    /* Sheets and dialogs are fixed to the nearest transformed element, so they stay in the phone. */
    transform: translate(0);
  }

  #demo-panel aside {
    width: 356px;
    max-height: calc(var(--phone-height) + 22px);
    height: 100vh;
  }

  #demo-panel :is(.handle, .scrim, .close) {
    display: none;
  }
}

@media not (min-width: 800px) {
  /* Narrower than the app's gutter, so that it covers no control. */
  #demo-panel .handle {
    position: fixed;
    top: 42%;
    right: 0;
    width: 14px;
    height: 96px;
    border-radius: 10px 0 0 10px;
    background: var(--primary);
    color: var(--page);
    font:
      10px/14px Inter_800ExtraBold,
      sans-serif;
    letter-spacing: 0.14em;
    text-transform: uppercase;
    writing-mode: vertical-rl;
  }

  #demo-panel .scrim {
    position: fixed;
    inset: 0;
    background: color-mix(in srgb, var(--scrim) 60%, transparent);
  }

  #demo-panel aside {
    position: fixed;
    inset: auto 0 0;
    max-width: 480px;
    max-height: 92dvh;
    margin: auto;
    padding: 0 12px 14px;
    border-top: 1px solid var(--line);
    border-radius: 28px 28px 0 0;
    background: var(--bar);
  }

  #demo-panel aside > header {
    position: sticky;
    top: 0;
    z-index: 1;
    padding: 12px 0 6px;
    background: var(--bar);
  }

  #demo-panel aside[data-unfolded='false'] {
    display: none;
  }
}
