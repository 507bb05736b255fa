import {radius, space} from './metrics';
import {brand} from './palettes';

/** Our tokens, and the states that every pressable shares. */
export const gluestackConfig = {
  aliases: {},
  tokens: {
    colors: brand,
    space,
    radii: radius,
    opacity: {pressed: 0.65, disabled: 0.45},
  },
  components: {
    Pressable: {
      theme: {
        // Fading on hover would take labels below a contrast of 4.5.
        ':hover': {filter: 'brightness(0.96)'},
        ':active': {opacity: '$pressed'},
        ':disabled': {opacity: '$disabled'},
      },
    },
  },
};
