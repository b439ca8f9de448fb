import { createContext, use } from 'react';

import type { AppContext } from '@/lib/receipts/appContext';

/** The services with the open database. Provided once startup has succeeded. */
export const OpenAppContext = createContext<AppContext | null>(null);

export function useAppContext(): AppContext {
  const context = use(OpenAppContext);
  if (!context) throw new Error('useAppContext was called before the database was opened');
  return context;
}
