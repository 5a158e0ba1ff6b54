/* What React Native styles cannot express: pseudo-classes and the parts of a range input. */

/* Hinting to whole pixels spaces IBM Plex unevenly on low-density screens. */
body,
button,
input,
textarea {
  text-rendering: geometricPrecision;
}

/* A multiline input grows with its text, as on a phone. */
textarea {
  field-sizing: content;
}

/* Inside the control, so that a panel that clips its rows does not clip the ring. */
:where(button, [role], input[type='range']):focus-visible {
  outline-style: solid;
  outline-width: 2px;
  outline-offset: -4px;
  border-radius: 6px;
}

[tabindex='-1']:focus-visible {
  outline-style: none;
}

.slider-track {
  flex: 1;
  min-width: 0;
  margin: 0;
  appearance: none;
  background: linear-gradient(to right, var(--fill-color) var(--fill-width), var(--track-color) 0)
    center / 100% 3px no-repeat;
  cursor: pointer;
}

.slider-track:focus-visible {
  outline-offset: 0;
}

.slider-track::-webkit-slider-thumb {
  width: 14px;
  height: 28px;
  border-radius: 4px;
  appearance: none;
  background: var(--fill-color);
}

.pulse {
  animation: pulse 900ms ease-in-out infinite alternate;
}

@keyframes pulse {
  to {
    opacity: 0.45;
  }
}
