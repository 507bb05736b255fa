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
