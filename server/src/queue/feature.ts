import type {Feature} from '../platform/feature';

export const queue: Feature = {routes: []};
