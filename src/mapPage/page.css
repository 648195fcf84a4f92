/* scripts/buildMapPage.js defines the custom properties and font faces from the design tokens. */

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
  background: var(--water);
  -webkit-tap-highlight-color: transparent;
  -webkit-touch-callout: none;
  -webkit-user-select: none;
  user-select: none;
}

#map,
#overlay,
#overlay canvas {
  position: absolute;
  top: 0;
  left: 0;
  width: 100%;
  height: 100%;
}

#map {
  z-index: 0;
  background: var(--water);
  outline: none;
}

#overlay {
  transform-origin: 0 0;
  pointer-events: none;
}

/* The duration and easing of Leaflet's own zoom animation. */
#overlay.zooming {
  transition: transform 0.25s cubic-bezier(0, 0, 0.25, 1);
}

#attribution {
  position: absolute;
  margin: 0 0 4px 20px;
  color: var(--attribution);
  font: 8.5px/12px var(--font);
  opacity: 0.85;
  text-shadow: 0 0 3px var(--water);
  white-space: nowrap;
  pointer-events: none;
}
