import {createContext} from 'react';

/**
 * Inside a `CollapsingHeader`: `distance` is the height that the header can lose, and
 * the shared value `offset` is how much of it is lost now.
 */
export const CollapseContext = createContext(null);
