import {lazy, type ComponentType} from 'react';

export type LazyPart<Props> = ComponentType<Props> & {preload(): void};

/** A component that a browser downloads when first shown, or earlier on `preload`. */
export const lazyPart = <Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): LazyPart<Props> =>
  Object.assign(
    lazy(async () => ({default: await load()})),
    {preload: () => load().catch(() => undefined)},
  );
