/* A watch is dark in both themes, so these are the dark values of LOOK.md. */
.watch {
  --watch-text: #e3ede8;
  --watch-secondary: #97aba2;
  --watch-accent: #4fe3a3;
  --watch-hairline: #26342f;
  flex: none;
  width: 216px;
  color: var(--watch-text);
  font:
    15px/1.25 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
.watch * {
  box-sizing: border-box;
  margin: 0;
}
.watch button {
  min-height: 44px;
  border: 0;
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
.watch :focus-visible {
  outline: 2px solid var(--watch-accent);
  outline-offset: -2px;
}

.watch .watch-strap {
  width: 132px;
  height: 28px;
  margin: 0 auto;
  background: linear-gradient(transparent, #3a4743);
  clip-path: polygon(6% 0, 94% 0, 100% 100%, 0 100%);
}
.watch-strap-bottom {
  transform: scaleY(-1);
}
.watch-case {
  position: relative;
  padding: 6px;
  border: 4px solid #56635e;
  border-radius: 52px;
  background: #000;
}
/* The crown. */
.watch-case::after {
  content: '';
  position: absolute;
  top: 56px;
  right: -11px;
  width: 7px;
  height: 36px;
  border-radius: 0 4px 4px 0;
  background: repeating-linear-gradient(#56635e 0 2px, #3a4743 2px 4px);
}
.watch-ripple {
  position: absolute;
  inset: -4px;
  border-radius: inherit;
  animation: watch-ripple 700ms ease-out;
  pointer-events: none;
}
@keyframes watch-ripple {
  from {
    box-shadow: 0 0 0 0 var(--watch-accent);
  }
  to {
    box-shadow: 0 0 0 16px transparent;
  }
}
@media (prefers-reduced-motion: reduce) {
  .watch-ripple {
    animation: none;
  }
}

.watch-screen {
  position: relative;
  display: flex;
  flex-direction: column;
  height: 252px;
  overflow: hidden;
  border-radius: 42px;
}
.watch-titles {
  display: flex;
  padding: 0 14px;
}
.watch .watch-titles button {
  flex: auto;
  border-radius: 22px;
  background: none;
  color: var(--watch-secondary);
}
.watch .watch-titles [aria-pressed='true'] {
  color: var(--watch-accent);
  text-decoration: underline 2px;
  text-underline-offset: 6px;
}
.watch-page {
  flex: 1;
  padding: 0 6px 20px;
  overflow-y: auto;
  scrollbar-width: none;
}
.watch-page p {
  padding: 0 6px 6px;
}
.watch .watch-row {
  display: grid;
  gap: 2px;
  align-content: center;
  width: 100%;
  margin-bottom: 4px;
  padding: 8px 10px;
  border-radius: 12px;
  background: #1c2421;
  text-align: left;
}
.watch .watch-row:active {
  background: var(--watch-hairline);
}
.watch .watch-row:disabled {
  background: #0e1311;
  color: var(--watch-secondary);
  cursor: default;
}
.watch-counts {
  display: grid;
  gap: 3px;
  padding: 4px 10px 8px;
}
.watch .watch-count {
  margin-left: auto;
  font-variant-numeric: tabular-nums;
  font-weight: 600;
}
.watch-alert {
  position: absolute;
  inset: 0;
  display: grid;
  grid-template-rows: 1fr auto;
  align-items: center;
  padding: 16px 12px;
  overflow-y: auto;
  background: #000;
  font-weight: 600;
  text-align: center;
}
.watch .watch-alert .watch-row {
  border-radius: 22px;
  text-align: center;
}

.watch-panel {
  border: 1px solid var(--watch-hairline);
  border-radius: 6px;
  background: #07130e;
}
.watch-panel label {
  min-height: 44px;
  padding: 0 12px;
  cursor: pointer;
}
.watch-panel input {
  width: 18px;
  height: 18px;
  accent-color: var(--watch-accent);
}
.watch-panel input:focus-visible {
  outline-offset: 2px;
}
.watch-haptics {
  display: grid;
  gap: 4px;
  padding: 10px 12px;
  border-top: 1px solid var(--watch-hairline);
}

.watch-label {
  display: flex;
  gap: 6px;
  align-items: center;
}
.watch-icon {
  flex: none;
  width: 1.15em;
  height: 1.15em;
  fill: none;
  stroke: currentColor;
  stroke-linecap: round;
  stroke-linejoin: round;
  stroke-width: 2;
}
.watch-footnote {
  color: var(--watch-secondary);
  font-size: 13px;
  font-weight: 400;
}
.watch-accent {
  color: var(--watch-accent);
}
.watch-warning {
  color: #ffb454;
}
