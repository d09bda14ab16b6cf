import {createContext} from 'react';

/** Holds the footer element inside a `Sheet`, and null outside of one. */
export const SheetContext = createContext(null);
