import { createContext } from 'react';

/** False inside a screen that another covers. Its queries rest meanwhile, and catch up on its return. */
export const OnScreen = createContext(true);
