import { skipToken, useQuery } from '@tanstack/react-query';
import { usePlatform } from '../context/PlatformContext';
import { fetchSetIcon } from '../services/fetchSetIcon';

/** Returns the SVG markup at `iconUrl`, or undefined while it is unavailable. */
export function useSetIconSvg(iconUrl: string | null): string | undefined {
  const { transport } = usePlatform();
  return useQuery({
    queryKey: ['setIcon', iconUrl],
    queryFn: iconUrl === null ? skipToken : () => fetchSetIcon(transport, iconUrl),
    staleTime: Infinity,
  }).data;
}
