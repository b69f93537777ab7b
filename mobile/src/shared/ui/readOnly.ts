import { createContext } from 'react';

/** True around content that can only be browsed. Main actions and switches inside it are disabled. */
export const ReadOnly = createContext(false);
