#phone {
  position: relative;
  flex: none;
  width: 390px;
  height: min(844px, 100dvh - 40px);
  overflow: hidden;
  border-radius: 44px;
  background: #13171b;
  box-shadow:
    0 0 0 9px #0a0c0e,
    0 0 0 11px #56626d,
    0 32px 72px 8px rgb(0 0 0 / 50%);
}

#phone iframe {
  display: block;
  width: 100%;
  height: 100%;
  border: 0;
}

#phone:has(.lock-screen) iframe {
  opacity: 0;
}

@media (width < 480px) {
  #phone {
    width: 100vw;
    height: 100dvh;
    border-radius: 0;
    box-shadow: none;
  }
}

.launch-message,
.system,
.lock-screen,
.system-scrim {
  position: absolute;
  inset: 0;
}

.launch-message {
  display: grid;
  place-content: center;
  gap: 6px;
  font-size: 17px;
  text-align: center;
  pointer-events: none;
}

.system {
  color: light-dark(#1e252c, #e9e4d8);
  color-scheme: light dark;
  pointer-events: none;

  &[data-theme='light'] {
    color-scheme: light;
  }

  &[data-theme='dark'] {
    color-scheme: dark;
  }
}

.status-bar {
  position: relative;
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 0 7% 0 9%;

  time {
    flex: 1;
    font-size: 15px;
    font-weight: 700;
  }

  .icon::before {
    font-size: 16px;
  }
}

.home-indicator {
  position: absolute;
  inset: auto 0 8px;
  width: 134px;
  height: 5px;
  margin: auto;
  border-radius: 3px;
  background: currentcolor;
}

.lock-screen {
  display: flex;
  flex-direction: column;
  align-items: center;
  padding: 72px 12px 48px;
  background: linear-gradient(#0f1a24, #22384a 60%, #4d4a4a);
  pointer-events: auto;
  animation: fade-in 200ms;

  > time {
    font-size: 76px;
    font-weight: 700;
  }

  > ul {
    flex: 1;
    width: 100%;
    margin-top: 24px;
  }

  > button {
    padding: 15px 40px;
    border-radius: 24px;
    background: rgb(255 255 255 / 16%);
    font-weight: 700;
  }
}

.notification,
.system-dialog {
  overflow: hidden;
  border-radius: 20px;
  background: light-dark(#f4f5f6, #36424d);
  animation: fade-in 200ms;

  button {
    display: grid;
    width: 100%;
    padding: 14px 16px;

    &:not(:first-child) {
      border-top: 1px solid rgb(128 128 128 / 30%);
      color: light-dark(#1f66a3, #8cc4f0);
      font-size: 16px;
      font-weight: 700;
    }

    &:hover {
      background: rgb(128 128 128 / 14%);
    }
  }
}

.notification {
  margin-bottom: 8px;

  button:first-child {
    gap: 2px;
    font-size: 15px;
    text-align: left;
  }
}

.system-scrim {
  display: grid;
  place-items: center;
  background: rgb(0 0 0 / 45%);
  pointer-events: auto;
}

.system-dialog {
  width: 280px;
  text-align: center;

  h2 {
    padding: 20px 20px 4px;
    font-size: 17px;
  }

  p {
    padding: 0 20px 18px;
    white-space: pre-line;
    overflow-wrap: anywhere;
  }
}
