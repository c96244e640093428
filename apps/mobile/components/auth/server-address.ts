import type { Parsed } from '@ovens/domain';

/**
 * A server's origin from what was typed or scanned: with or without `https://`, in any case, with any path after it.
 * A phone keeps its work under this, so every spelling must come to the same.
 */
export function parseServer(typed: string): Parsed<string> {
  const [, scheme = 'https', host, port = ''] =
    /^(?:(https?):\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d+)?(?:[/?#].*)?$/.exec(typed.trim().toLowerCase()) ?? [];
  if (!host) return { problem: { code: 'invalid', params: { field: 'server' } } };
  return { value: `${scheme}://${host}${port === (scheme === 'https' ? ':443' : ':80') ? '' : port}` };
}
