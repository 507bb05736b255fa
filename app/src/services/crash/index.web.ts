/** Crashlytics has no browser version, and nothing else receives reports. */
export const startCrashReports = (): void => {};

export const reportError: (error: Error) => void = () => {};
