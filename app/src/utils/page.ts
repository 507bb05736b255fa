// A phone has no page: it bundles every screen, and closes the app without asking.
export const reloadPage = (): void => undefined;

export const askBeforeUnload = (): (() => void) => () => undefined;
