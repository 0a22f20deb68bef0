:root {
  color-scheme: dark;
  background: #1c1e24;
  color: #f4f7f8;
  font:
    13px/1.4 Roboto,
    system-ui,
    sans-serif;
  accent-color: #d6a832;
}
body,
p,
ul,
h2 {
  margin: 0;
  padding: 0;
}
main {
  display: flex;
  gap: 16px;
  box-sizing: border-box;
  height: 100vh;
  min-height: 640px;
  padding: 16px;
}
button,
input,
select {
  font: inherit;
  color: inherit;
}
a {
  color: #d6a832;
}

.phone {
  position: relative;
  display: flex;
  flex: none;
  flex-direction: column;
  width: 390px;
  max-height: 844px;
  overflow: hidden;
  border-radius: 24px;
  background: #050505;
}
.phone iframe {
  flex: 1;
  border: 0;
}
.closed-app {
  position: absolute;
  inset: 0;
  display: grid;
  place-content: center;
  gap: 12px;
  background: #0d0e11;
}

.home-screen {
  background:
    radial-gradient(at 10% 5%, #4a3a82, transparent 60%),
    radial-gradient(at 95% 95%, #a85a2c, transparent 60%), #1b1d38;
}
.home-screen header {
  display: flex;
  justify-content: space-between;
  padding: 14px 22px;
  font-weight: 500;
}
.widgets {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: 16px;
  padding: 0 17px 17px;
  overflow-y: auto;
  scrollbar-width: none;
}
.widget {
  position: relative;
}
.widget button,
.bubble button {
  padding: 0;
  border: 0;
  background: none;
  cursor: pointer;
}
.widget button {
  position: absolute;
  width: 48px;
  height: 48px;
  max-height: 100%;
}
.widget button[data-target='body'] {
  inset: 0;
  width: 100%;
  height: 100%;
}
.widget button[data-target='center'] {
  inset: 25%;
  width: 50%;
  height: 50%;
}
.widget button[data-target='settings'] {
  top: 0;
  right: 0;
}
.widget button[data-target='privacy'] {
  bottom: 0;
  left: 0;
}
.widget button[data-target='refresh'] {
  right: 0;
  bottom: 0;
}
.bubble {
  position: absolute;
  right: 8px;
  bottom: 72px;
  display: flex;
  gap: 6px;
}

.controls {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 10px;
  min-width: 380px;
  max-width: 520px;
  margin: 0;
  padding: 0;
  overflow-y: auto;
  border: 0;
}
.panel {
  display: grid;
  gap: 8px;
  padding: 12px;
  border: 1px solid #2a2d33;
  border-radius: 8px;
  background: #14161b;
}
.panel h2 {
  color: #d6a832;
  font-size: 13px;
}
.panel p,
.panel small {
  color: #8f9ea3;
}
.panel ul {
  display: grid;
  gap: 8px;
  list-style: none;
}
.panel ul:empty {
  display: none;
}
.panel img {
  max-width: 100%;
}
.panel button,
.closed-app button,
.panel select,
.panel input:not([type='range'], [type='checkbox']) {
  padding: 5px 9px;
  border: 1px solid #2a2d33;
  border-radius: 6px;
  background: #22252d;
}
.panel input:not([type]) {
  width: 56px;
}
button:disabled {
  opacity: 0.5;
}
.row,
.row label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
}
.row input[type='range'] {
  flex: 1;
  min-width: 0;
}
.widget-name {
  width: 96px;
}
.notification {
  display: grid;
  box-sizing: border-box;
  width: 100%;
  padding: 5px 9px;
  border-radius: 6px;
  background: #22252d;
  text-align: left;
}
