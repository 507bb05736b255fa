import {createContext, useContext} from 'react';

export const ReducedMotionContext = createContext(false);

/** Whether the person has asked their device for less motion. */
export const useReducedMotion = (): boolean => useContext(ReducedMotionContext);
