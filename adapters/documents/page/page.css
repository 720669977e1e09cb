body {
  margin: 0;
}

pre {
  margin: 0;
  padding: 16px;
  font:
    14px/1.5 ui-monospace,
    monospace;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
  unicode-bidi: plaintext;
}

section {
  position: relative;
  background: white;
}

section + section {
  margin-top: 8px;
}

canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}
