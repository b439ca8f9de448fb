import { useServices } from './useServices';
import { useStorePreferences } from './useStoredData';
import { useToday } from './useToday';

/** What creating or extending a draft needs besides the scan itself. */
export function useDraftEnvironment() {
  const { policyCatalog, createId } = useServices();
  const preferences = useStorePreferences().data ?? [];
  return { catalog: policyCatalog, preferences, createId, today: useToday() };
}
