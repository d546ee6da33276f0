import { useLocalSearchParams } from 'expo-router';

/** A web link has its token in the fragment. The link that opens the installed app has it in the query. */
export function useLinkToken(): string | undefined {
  const params = useLocalSearchParams<{ token?: string; '#'?: string }>();
  return /^token=([\w-]+)/.exec(params['#'] ?? '')?.[1] ?? params.token;
}
