:root {
  color-scheme: light dark;
  --surface: light-dark(#ffffff, #1e1f23);
  --muted: light-dark(#526077, #a6abb4);
  --border: light-dark(#ddd0f5, #373a40);
  --primary: light-dark(#7c3aed, #b79cff);
  --tint: light-dark(#ede5ff, #2f2650);
  accent-color: var(--primary);
  background: light-dark(#ebe6f5, #0c0d0e);
  color: light-dark(#0f172a, #e9ecef);
  font:
    14px/20px system-ui,
    sans-serif;
}
body {
  margin: 0;
}
main {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  justify-content: center;
  gap: 20px;
  padding: 16px;
}
h2,
h3,
p {
  margin: 0;
}
h2 {
  font-size: 16px;
}
h3,
small {
  color: var(--muted);
  font-size: 12px;
}
button,
select,
input {
  font: inherit;
}
button {
  padding: 8px 10px;
  border: 0;
  border-radius: 10px;
  background: var(--tint);
  color: var(--primary);
  font-weight: 600;
  cursor: pointer;
}
button:disabled {
  opacity: 0.45;
  cursor: default;
}
button.primary {
  background: var(--primary);
  color: var(--surface);
}
select,
input:not([type='checkbox']) {
  min-width: 0;
  padding: 7px 8px;
  border: 1px solid var(--border);
  border-radius: 10px;
  background: var(--surface);
}
summary {
  cursor: pointer;
}
.column,
.card {
  display: flex;
  flex-direction: column;
  gap: 10px;
}
.column {
  width: 320px;
}
.card {
  padding: 14px;
  border-radius: 20px;
  background: var(--surface);
}
.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 10px;
}
.row > select {
  flex: 1;
}
.grid {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
  gap: 6px;
}
.phone {
  width: 406px;
}
.phone iframe {
  width: 390px;
  height: clamp(600px, 100vh - 150px, 844px);
  border: 8px solid #17131f;
  border-radius: 36px;
  background: var(--surface);
}
.watch {
  width: 246px;
  height: 392px;
  margin: 44px -10px 0;
  border: 0;
}
.display {
  padding: 10px 12px;
  border-radius: 12px;
  background: #17131f;
  color: #e9ecef;
}
.display .open {
  color: #5edba5;
}
.mail iframe {
  width: 100%;
  height: 420px;
  margin-top: 8px;
  border: 0;
  border-radius: 12px;
}
.label-image {
  width: 150px;
  border-radius: 8px;
}
