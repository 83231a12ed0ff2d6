/* Cooler and darker than the app's palette, so that the simulator is not mistaken for the app. */
:root {
  --page: #1c2329;
  --card: #262f37;
  --control: #36424d;
  --control-hover: #43515e;
  --well: #1c2329;
  --text: #f2ece0;
  --text-muted: #a7b0b8;
  --accent: #ff9b5e;
  --on-accent: #1c2329;
  --enabled: #a9ba6e;
}

* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: clamp(24px, 4vw, 56px);
  height: 100dvh;
  overflow: hidden;
  background: radial-gradient(circle at 22% 40%, #35424b, var(--page) 62%);
  color: var(--text);
  font:
    14px/1.3 Atkinson,
    system-ui,
    sans-serif;
  font-variant-numeric: tabular-nums;
}

ol,
ul {
  list-style: none;
}

small {
  color: var(--text-muted);
  font-size: 13px;
}

button,
select {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}

.icon::before {
  display: block;
  content: attr(data-glyph);
  font: 18px/1 Icons;
}

@keyframes fade-in {
  from {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
