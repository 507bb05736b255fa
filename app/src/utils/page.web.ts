/** A browser remembers a part of the app that failed to load, until the page is loaded again. */
export const reloadPage = (): void => window.location.reload();

/** Makes the browser ask before the tab is closed or reloaded. Returns its own removal. */
export const askBeforeUnload = (): (() => void) => {
  const ask = (event: BeforeUnloadEvent): void => event.preventDefault();
  window.addEventListener('beforeunload', ask);
  return () => window.removeEventListener('beforeunload', ask);
};
