:root {
  color-scheme: light dark;
  accent-color: light-dark(#7c3aed, var(--primary));
  font:
    14px/18px system-ui,
    sans-serif;
}
body,
h1,
p {
  margin: 0;
}
#root {
  display: grid;
  justify-items: center;
  gap: 6px;
}
.strap {
  padding: 48px 0;
  background: linear-gradient(transparent, #6d4fc2 12% 88%, transparent) center / 140px 100%
    no-repeat;
}
.case {
  position: relative;
  padding: 9px;
  border: 4px solid #45484f;
  border-radius: 56px;
  background: black;
}
.case::after {
  content: '';
  position: absolute;
  top: 58px;
  right: -13px;
  width: 10px;
  height: 40px;
  border-radius: 0 5px 5px 0;
  background: repeating-linear-gradient(#6b707a 0 2px, #45484f 2px 4px);
}
main {
  display: flex;
  flex-direction: column;
  gap: 5px;
  width: 192px;
  height: 228px;
  padding: 0 3px 10px;
  overflow-y: auto;
  border-radius: 42px;
  color: var(--text);
  overflow-wrap: anywhere;
  scrollbar-width: none;
}
header {
  padding: 8px 0 2px;
  color: var(--primary);
  font-weight: 600;
  text-align: center;
}
h1 {
  font-size: 17px;
  line-height: 22px;
}
p,
small {
  display: block;
  color: var(--neutral);
  font-size: 12px;
  font-weight: 400;
  line-height: 16px;
}
button {
  display: flex;
  flex: none;
  align-items: center;
  align-self: stretch;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 10px;
  border: 0;
  border-radius: 22px;
  background: var(--neutralContainer);
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}
button:active {
  opacity: 0.7;
}
.favourite {
  padding: 11px 10px;
  border-radius: 14px;
  background: var(--surface);
  color: var(--primary);
}
.favourite > span {
  flex: 1;
  color: var(--text);
  text-align: left;
}
.notice {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 6px;
  margin: auto 8px;
  text-align: center;
}
.icon-circle {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  border-radius: 50%;
}
.filled {
  background: var(--primary);
  color: var(--onTone);
}
.primary {
  background: var(--primaryContainer);
  color: var(--primary);
}
.success {
  background: var(--successContainer);
  color: var(--success);
}
.error {
  background: var(--errorContainer);
  color: var(--error);
}
.spinner {
  width: 36px;
  height: 36px;
  margin: auto;
  border: 4px solid var(--primaryContainer);
  border-top-color: var(--primary);
  border-radius: 50%;
  animation: rotation 1s linear infinite;
}
@keyframes rotation {
  to {
    rotate: 1turn;
  }
}
