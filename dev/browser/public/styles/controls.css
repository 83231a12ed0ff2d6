fieldset {
  min-width: 0;
  border: 0;

  &:disabled {
    opacity: 0.45;
    pointer-events: none;
  }
}

.actions {
  display: flex;
  gap: 8px;
  padding-block: 4px;
}

.action {
  display: flex;
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: 6px;
  height: 38px;
  border-radius: 19px;
  background: var(--control);
  font-weight: 700;

  &:hover {
    background: var(--control-hover);
  }

  &:active {
    scale: 0.97;
  }

  &.primary:enabled {
    background: var(--accent);
    color: var(--on-accent);
  }
}

.field {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  min-height: var(--field-height, 40px);
  white-space: nowrap;

  select,
  .segments {
    width: 71%;
    height: 32px;
    border-radius: 10px;
    background: var(--well);
  }

  select {
    padding-left: 8px;
    border-right: 8px solid transparent;
  }

  [type='range'] {
    width: calc(71% - 64px);
    margin-left: auto;
    accent-color: var(--accent);
  }

  small {
    width: 56px;
    text-align: right;
  }
}

.segments {
  display: flex;
  padding: 3px;

  label {
    position: relative;
    flex: auto;
    align-content: center;
    border-radius: 7px;
    color: var(--text-muted);
    font-size: 13px;
    font-weight: 700;
    text-align: center;

    &:hover {
      color: var(--text);
    }

    &:has(:checked) {
      background: var(--control-hover);
      color: var(--text);
    }
  }

  input {
    position: absolute;
    inset: 0;
    border-radius: inherit;
    appearance: none;
    cursor: pointer;
  }
}

[role='switch'] {
  width: 42px;
  height: 24px;
  padding: 3px;
  border-radius: 12px;
  background: var(--control-hover);
  appearance: none;
  cursor: pointer;
  transition: background 150ms;

  &::before {
    display: block;
    width: 18px;
    height: 18px;
    border-radius: 50%;
    background: var(--text-muted);
    content: '';
    transition: translate 150ms;
  }

  &:checked {
    background: var(--enabled);

    &::before {
      background: var(--on-accent);
      translate: 18px;
    }
  }
}
