:root {
  --inset-top: 47px;
  --inset-bottom: 34px;
  --system-z-index: 100000;
}

@media (max-height: 700px) {
  :root {
    --inset-top: 20px;
    --inset-bottom: 0px;
  }

  .home-indicator {
    display: none;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
}

body {
  background: #0a0a0b;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
  flex-direction: column;
}

/* A phone has overlay scrollbars and draws no ring around a focused field. */
* {
  scrollbar-width: none;
}

input,
textarea,
dialog,
dialog * {
  outline: none;
}

/* react-native-safe-area-context measures an element that is padded by env(safe-area-inset-*), which a page cannot set. */
body > [style*='safe-area-inset-top'] {
  padding-top: var(--inset-top) !important;
  padding-bottom: var(--inset-bottom) !important;
}

.splash {
  position: fixed;
  inset: 0;
  z-index: var(--system-z-index);
  display: grid;
  place-items: center;
  background: #0a0a0b;
  color: #f6f3ec;
  font: 40px Anton-Regular;
  text-transform: uppercase;
}

/* The blend mode makes these light on a dark screen and dark on a light one. */
.status-bar,
.home-indicator {
  position: fixed;
  z-index: var(--system-z-index);
  mix-blend-mode: difference;
  pointer-events: none;
}

.status-bar {
  inset: 0 0 auto;
  display: flex;
  align-items: center;
  justify-content: space-between;
  box-sizing: border-box;
  height: var(--inset-top);
  padding: calc(var(--inset-top) / 6) 7% 0;
  color: white;
}

.status-bar::before {
  content: '9:41';
  font: 15px Inter-SemiBold;
}

.status-bar::after {
  content: attr(data-icons);
  font: 17px MaterialDesignIcons;
  letter-spacing: 4px;
}

.home-indicator {
  inset: auto calc(50% - 67px) 8px;
  height: 5px;
  border-radius: 3px;
  background: white;
}

.notifications {
  position: fixed;
  inset: calc(var(--inset-top) + 4px) 8px auto;
  z-index: var(--system-z-index);
  display: grid;
  gap: 8px;
  color-scheme: light dark;
}

.notification {
  padding: 14px 16px;
  border: 0;
  border-radius: 20px;
  background: light-dark(#f2f2f7, #323236);
  box-shadow: 0 8px 24px rgb(0 0 0 / 35%);
  font: 15px/20px Inter-Regular;
  text-align: left;
  cursor: pointer;
  animation: show-notification 6s;
}

.notification strong {
  display: block;
  font: 15px/20px Inter-SemiBold;
}

@keyframes show-notification {
  0%,
  100% {
    opacity: 0;
    translate: 0 -24px;
  }

  4%,
  96% {
    opacity: 1;
    translate: 0;
  }
}

/* A phone keeps the layout of a covered screen. The web stack hides it with display: none, where FlashList measures every row as 0 high and mounts them all. */
#root [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

/* Phones position glyphs at fractions of a pixel; Chromium on Linux rounds them. */
* {
  text-rendering: geometricPrecision;
}

/* A phone takes no touch behind a sheet that is closing. react-native-web lets it through, and then moves the focus back. */
body > div:not(#root) > div:has([aria-modal='true']) {
  pointer-events: auto !important;
}
