/** Runs a change of state. Only the browser's twin has more to do. */
export const renderNow = (change: () => void): void => change();
