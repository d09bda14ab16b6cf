import {createContext} from 'react';

/** Holds the state of the enclosing `Sheet`, and null outside of one. */
export const SheetContext = createContext(null);
