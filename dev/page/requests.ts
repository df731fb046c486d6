import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { PageState } from './state';

async function ask(path: string, init?: RequestInit): Promise<Response> {
  const response = await fetch(path, init);
  if (!response.ok) throw new Error(await response.text());
  return response;
}

export const usePageState = (): UseQueryResult<PageState> =>
  useQuery({
    queryKey: ['state'],
    queryFn: async () => (await (await ask('/state')).json()) as PageState,
    refetchInterval: 1000,
    retry: false,
    networkMode: 'always',
  });

export function useAction(
  name: 'whatsapp' | 'release' | 'emergency' | 'afresh',
): UseMutationResult<Response, Error, object> {
  const queries = useQueryClient();
  return useMutation({
    mutationFn: (body: object) =>
      ask(`/${name}`, {
        method: 'POST',
        headers: { 'content-type': 'application/json' },
        body: JSON.stringify(body),
      }),
    onSettled: () => queries.invalidateQueries(),
    networkMode: 'always',
  });
}
