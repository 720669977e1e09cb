.sample-progress {
  position: fixed;
  inset: 0;
  align-content: center;
  color-scheme: light dark;
  background: light-dark(#f4f6fb, #0d1017);
  color: light-dark(#1a1f36, #eef1f8);
  font-family: system-ui, sans-serif;
  font-variant-numeric: tabular-nums;
  text-align: center;
}

.sample-progress h1 {
  margin: 0;
  padding-top: 68px;
  background: url('/favicon.png') top / 48px no-repeat;
  font-size: 20px;
}
