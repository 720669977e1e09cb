.system-dialog {
  color-scheme: light dark;
  box-sizing: border-box;
  width: min(320px, 88vw);
  padding: 24px;
  border: 0;
  border-radius: 28px;
  background: light-dark(#fff, #2b2d33);
  color: light-dark(#1b1c20, #e4e5ea);
  font:
    14px/1.45 system-ui,
    sans-serif;
  text-align: center;
  overflow-wrap: anywhere;
}

.system-dialog::backdrop {
  background: rgb(0 0 0 / 50%);
}

.system-dialog h2 {
  margin: 0;
  font-size: 18px;
  font-weight: 600;
}

.system-dialog p {
  margin: 8px 0 16px;
}

.system-dialog button {
  display: block;
  width: 100%;
  min-height: 48px;
  margin-top: 4px;
  border: 0;
  border-radius: 12px;
  background: light-dark(#dfe7fb, #3a4664);
  color: inherit;
  font:
    600 14px system-ui,
    sans-serif;
  cursor: pointer;
}
