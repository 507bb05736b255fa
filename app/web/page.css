html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  -webkit-font-smoothing: antialiased;
}

#root {
  display: flex;
}

#root :focus-visible,
[role='dialog'] :focus-visible {
  outline: 2px solid #d95c0a;
  outline-offset: 2px;
}

/* A field's own edge shows its focus. */
:is(#root, [role='dialog']) :is(input, textarea):focus-visible {
  outline: none;
}

/* Tabs sit in a scroller, which would clip a ring outside them. */
#root [role='tab']:focus-visible {
  outline-offset: -2px;
}

/* Shown until the app's script has loaded. */
.splash {
  display: grid;
  gap: 16px;
  justify-items: center;
  margin: auto;
  color: #1f1f1f;
  font:
    700 20px system-ui,
    sans-serif;
}
