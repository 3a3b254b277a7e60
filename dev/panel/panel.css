html {
  background: #07080e;
  color-scheme: dark;
}

body {
  position: relative;
  /* Makes the body the frame for dialogs, which are fixed. */
  contain: paint;
}

body * {
  scrollbar-width: none;
}

aside {
  position: fixed;
  top: 0;
  left: 50%;
  max-height: 100vh;
  overflow-y: auto;
  translate: -50%;
  border-radius: 0 0 8px 8px;
  background: #11131f;
  color: #d5daf0;
  font:
    13px/1.4 system-ui,
    sans-serif;
}

aside summary {
  padding: 0 10px;
  cursor: pointer;
}

aside details[open] {
  width: min(380px, 100vw);
}

aside fieldset {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px 10px;
  min-width: 0;
  margin: 8px;
  border: 1px solid #343c60;
  border-radius: 8px;
}

aside legend {
  font-weight: 600;
}

aside output {
  width: 100%;
  max-height: 90px;
  overflow-y: auto;
  color: #ffbc72;
  white-space: pre-line;
}

@media (min-width: 820px) {
  body {
    width: 390px;
    max-height: 844px;
    margin: max(0px, 50vh - 422px) 0 0 calc(50vw - 400px) !important;
    border-radius: 28px;
  }

  aside {
    top: max(0px, 50vh - 422px);
    max-height: min(100vh, 844px);
    translate: 20px;
    border-radius: 12px;
  }
}
