import type { Device } from '@emt/domain';
import { useIsFocused } from '@react-navigation/native';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useClient, valueOf } from '../../hooks';

/** The team's devices, kept fresh while the screen is in view. */
export function useDevices(): UseQueryResult<Device[]> {
  const client = useClient();
  return useQuery({
    queryKey: ['devices'],
    queryFn: () => valueOf(client.online.devices()),
    refetchInterval: 30_000,
    subscribed: useIsFocused(),
  });
}
