import { createContext } from 'react';

/** Lets a form tell the sheet around it that it holds unsaved input. */
export const SheetDraftContext = createContext<
  ((hasDraft: boolean) => void) | null
>(null);
