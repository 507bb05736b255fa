import {radius, space} from './metrics';
import {brand} from './palettes';

/** Our tokens, and the states that every pressable shares. */
export const gluestackConfig = {
  aliases: {},
  tokens: {
    colors: brand,
    space,
    radii: radius,
    opacity: {hovered: 0.88, pressed: 0.65, disabled: 0.45},
  },
  components: {
    Pressable: {
      theme: {
        ':hover': {opacity: '$hovered'},
        ':active': {opacity: '$pressed'},
        ':disabled': {opacity: '$disabled'},
      },
    },
  },
};
