import type { ApiClient } from '../../services/api/client';
import { useServices } from '../../services/ServicesProvider';

export function useApi(): ApiClient {
  return useServices().accounts.api;
}
