.system-dialog {
  --tint: light-dark(#0066d6, #409cff);
  --fill: light-dark(#e3e3e8, #2c2c2e);

  box-sizing: border-box;
  width: 100%;
  max-width: none;
  margin: auto 0 0;
  padding: 8px 16px calc(var(--inset-bottom) + 12px);
  border: 0;
  border-radius: 20px 20px 0 0;
  background: light-dark(#f2f2f7, #1c1c1e);
  color-scheme: light dark;
  font: 16px/22px Inter-Regular;
}

.system-dialog[data-color-scheme='light'] {
  color-scheme: light;
}

.system-dialog[data-color-scheme='dark'] {
  color-scheme: dark;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.system-dialog header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-bottom: 8px;
}

.system-dialog h2 {
  margin: 0;
  font: 17px Inter-SemiBold;
}

.system-dialog button {
  min-height: 44px;
  padding: 0;
  border: 0;
  background: none;
  color: var(--tint);
  font: 17px Inter-Medium;
  cursor: pointer;
}

.shared-image {
  display: block;
  max-width: 100%;
  max-height: 58vh;
  margin: 0 auto 16px;
  border-radius: 12px;
}

.shared-file {
  display: block;
  padding: 14px 16px;
  border-radius: 12px;
  background: var(--fill);
  color: var(--tint);
  text-decoration: none;
  overflow-wrap: anywhere;
}

.sms-message {
  margin: 16px 0 16px 48px;
  padding: 10px 14px;
  border-radius: 18px 18px 4px;
  background: #1f8a3b;
  color: white;
  overflow-wrap: anywhere;
}

.calendar-menus {
  display: flex;
  gap: 8px;
  margin-bottom: 8px;
}

.calendar-menus select {
  flex: 1;
  height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 10px;
  background: var(--fill);
  font: inherit;
}

.calendar-days {
  display: grid;
  grid-template: 28px repeat(6, 44px) / repeat(7, 1fr);
  place-items: center;
}

.calendar-days span {
  color: gray;
  font: 13px Inter-SemiBold;
}

.calendar-days button {
  width: 100%;
  max-width: 44px;
  border-radius: 22px;
  color: inherit;
}

.calendar-days button:disabled {
  opacity: 0.3;
}

.calendar-days button[aria-pressed='true'] {
  background: var(--tint);
  color: light-dark(white, black);
}
