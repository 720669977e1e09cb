.workbench {
  --card: light-dark(#fff, #1a1e2e);
  --inset: light-dark(#f1f3f9, #252a3e);
  --line: light-dark(#e5e7eb, #252a3e);
  --secondary: light-dark(#566074, #a5b0c5);
  --accent: light-dark(#1d5bdb, #7ab4fb);
  --danger: light-dark(#b91c1c, #ff8a8a);
  color-scheme: light dark;
  display: flex;
  flex: 1;
  justify-content: center;
  gap: 16px;
  min-width: 0;
  padding-inline-start: 32px;
  background: light-dark(#e9edf6, #07080f);
  color: light-dark(#1a1f36, #e8eaf0);
  font:
    13px/1.4 system-ui,
    sans-serif;

  * {
    box-sizing: border-box;
  }

  .device {
    flex: none;
    align-self: center;
    width: 406px;
    height: min(860px, 100% - 24px);
    padding: 8px;
    border-radius: 32px;
    background: light-dark(#1a1f36, #30364d);
    box-shadow: 0 20px 50px rgb(26 31 54 / 25%);
  }

  iframe {
    width: 100%;
    height: 100%;
    border: 0;
    border-radius: 24px;
    background: var(--card);
  }
}

.panel {
  flex: 0 1 920px;
  min-width: 0;
  padding: 24px 24px 8px;
  overflow-y: auto;

  h1 {
    margin: 0;
    font-size: 24px;
  }

  h2 {
    margin: 0 0 4px;
    font-size: 15px;
  }

  p {
    margin: 4px 0 8px;
    color: var(--secondary);
  }

  [role='alert'] {
    color: var(--danger);
    overflow-wrap: anywhere;
  }

  button,
  select {
    flex: none;
    height: 32px;
    padding: 0 12px;
    border: 0;
    border-radius: 10px;
    background: var(--inset);
    color: inherit;
    font: inherit;
    cursor: pointer;
  }

  select {
    min-width: 112px;
    padding: 0 6px;
  }

  button {
    --tone: var(--accent);
    min-width: 84px;
    background: color-mix(in srgb, var(--tone) 11%, var(--card));
    color: var(--tone);
    font-weight: 600;

    &.danger {
      --tone: var(--danger);
    }

    &:hover {
      filter: brightness(0.96);
    }

    &:active {
      scale: 0.97;
    }

    &:disabled {
      opacity: 0.55;
      cursor: progress;
    }
  }

  nav,
  .buttons {
    display: flex;
    flex-wrap: wrap;
    gap: 8px;
    margin: 12px 0 8px;
  }

  nav button {
    border-radius: 16px;
    background: var(--card);
    color: inherit;
  }

  button.primary,
  button[aria-pressed='true'] {
    background: var(--accent);
    color: light-dark(#fff, #0d0f1a);
  }

  .sections {
    margin-top: 16px;
    columns: 380px;
    column-gap: 16px;
  }

  section {
    margin-bottom: 16px;
    padding: 16px 18px 10px;
    border-radius: 20px;
    background: var(--card);
    break-inside: avoid;
  }

  .row {
    display: flex;
    align-items: center;
    gap: 8px;
    padding: 7px 0;

    > div {
      flex: 1;
      min-width: 0;
      overflow-wrap: anywhere;
    }

    + .row {
      border-top: 1px solid var(--line);
    }
  }

  small {
    display: block;
    color: var(--secondary);
    font-size: 12px;
  }

  .connected {
    width: 84px;
    color: light-dark(#166534, #22c55e);
    font-weight: 600;
    text-align: center;
  }

  .list {
    max-height: 420px;
    overflow-y: auto;

    button {
      min-width: 0;
      padding: 0 2px;
      background: none;
      font-size: 12px;
    }
  }

  dl,
  pre {
    margin: 0 0 8px;
    padding: 10px 12px;
    border-radius: 12px;
    background: var(--inset);
    font:
      12px/1.6 ui-monospace,
      monospace;
    white-space: pre-wrap;
    overflow-wrap: anywhere;
  }

  dl {
    display: grid;
    grid-template-columns: max-content 1fr;
    column-gap: 12px;
  }

  dt {
    color: var(--secondary);
  }

  dd {
    margin: 0;
    user-select: all;
  }
}

@media (width < 860px) {
  .panel {
    display: none;
  }

  .workbench {
    padding: 0;

    .device,
    iframe {
      width: 100%;
      height: 100%;
      padding: 0;
      border-radius: 0;
    }
  }
}
