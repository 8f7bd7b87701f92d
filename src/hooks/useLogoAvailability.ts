import { useQuery } from '@tanstack/react-query';

import { requestLogoStatus } from '@/api/logos';

import { useMailContext } from './useMailContext';
import { useStoredSettings } from './useSettings';

/** False only once the gateway has said that it verifies no logos. Asks nothing while logos are off. */
export function useLogoAvailability(): boolean {
  const { gateway } = useMailContext();
  const settings = useStoredSettings();
  const { data } = useQuery({
    queryKey: ['logoStatus'],
    queryFn: () => requestLogoStatus(gateway),
    enabled: Boolean(settings?.showAvatars && settings.showCompanyLogos),
  });
  return data?.isEnabled ?? true;
}
