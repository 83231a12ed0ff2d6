#panel {
  flex: none;
  width: 352px;
  color-scheme: dark;
}

.panel-handle {
  display: none;
}

.panel-content {
  display: grid;
  gap: 12px;
  max-height: 100dvh;
  padding-block: 16px;
  overflow-y: auto;
  scrollbar-width: thin;

  > header {
    grid-column: 1 / -1;
    padding: 0 4px 6px;
  }

  h1 {
    font-size: 26px;
  }
}

.steps {
  display: flex;
  flex-wrap: wrap;
  gap: 6px 20px;
  margin-top: 8px;
  counter-reset: step;

  li::before {
    display: inline-block;
    width: 20px;
    margin-right: 8px;
    border-radius: 50%;
    background: var(--accent);
    color: var(--on-accent);
    font-size: 12px;
    font-weight: 700;
    line-height: 20px;
    text-align: center;
    content: counter(step);
    counter-increment: step;
  }
}

.panel-column,
.panel section {
  display: flex;
  flex-direction: column;
  min-width: 0;
}

.panel-column {
  gap: 12px;
}

.panel section {
  padding: 14px 16px 10px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: inset 0 0 0 1px rgb(255 255 255 / 5%);

  &:last-child {
    flex: 1;
  }

  > header {
    display: flex;
    align-items: center;
    gap: 8px;
    margin-bottom: 6px;

    .icon {
      color: var(--accent);
    }
  }

  h2 {
    flex: 1;
    font-size: 15px;
  }
}

.sample {
  display: grid;
  grid-template-columns: 1fr auto;
  align-items: center;
  margin-inline: -8px;
  padding: 6px 8px;
  border-radius: 10px;
  text-align: left;

  .icon {
    grid-area: 1 / 2 / 3;
    padding: 7px;
    border-radius: 50%;
    background: var(--control);
  }

  &:hover {
    background: var(--control);
  }
}

.events {
  flex: 1 1 84px;
  overflow-y: auto;
  scrollbar-width: thin;
  contain: size;

  &:is(p) {
    align-content: center;
    padding: 0 40px 12px;
    color: var(--text-muted);
    text-align: center;
  }

  li {
    display: grid;
    grid-template-columns: auto 1fr auto;
    gap: 8px;
    padding-block: 5px;
    animation: fade-in 400ms;
  }
}

@media (width >= 1200px) {
  #panel {
    width: 716px;
  }

  .panel-content {
    --field-height: clamp(35px, 4.5dvh, 42px);

    grid-template-columns: 1fr 1fr;
  }
}

/* With no room beside the phone, the panel is a bottom sheet that collapses to a handle. */
@media (width < 820px) {
  #panel {
    position: fixed;
    inset: auto 0 0;
    width: auto;

    /* With an opaque sheet, Chromium's software compositor blanks the opposite edge of the map. */
    opacity: 0.995;
  }

  .panel-handle {
    position: fixed;
    top: 45%;
    left: 0;
    display: grid;
    place-content: center;
    width: 24px;
    height: 56px;
    border-radius: 0 12px 12px 0;
    background: var(--accent);
    color: var(--on-accent);
    box-shadow: 0 2px 8px rgb(0 0 0 / 35%);
  }

  .panel-content {
    display: none;
    max-height: max(260px, 44dvh);
    padding: 16px 12px;
    border-radius: 20px 20px 0 0;
    background: var(--page);
    box-shadow: 0 -8px 32px rgb(0 0 0 / 40%);

    h1 {
      font-size: 20px;
    }
  }

  /* During Follow the walk's controls come first, and the position stays in view. */
  .panel[data-following='true'] {
    .panel-content {
      max-height: 280px;

      > header {
        display: none;
      }
    }

    section:has(.sample) {
      order: 1;
    }
  }

  .panel[data-expanded='true'] {
    .panel-content {
      display: grid;
      animation: fade-in 150ms;
    }

    .panel-handle {
      position: absolute;
      inset: -32px 24px auto auto;
      width: 64px;
      height: 32px;
      border-radius: 12px 12px 0 0;
      box-shadow: none;
    }
  }
}
