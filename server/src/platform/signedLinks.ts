import { z } from 'zod';
import type { Portal } from './portal';
import { sameSecret } from './secrets';

export const linkQuerySchema = z.object({
  until: z.coerce.number(),
  signature: z.string().max(100),
});

/** Addresses that stand in for a token for a while, for viewers that cannot send one. */
export function signedLinks({ clock, sign }: Portal, purpose: string, lifetime: number) {
  const signatureOf = (id: string, until: number) => sign(purpose, `${id} ${until}`);
  return {
    queryFor(id: string): string {
      const until = clock.now() + lifetime;
      return `until=${until}&signature=${signatureOf(id, until)}`;
    },
    admits: (id: string, { until, signature }: z.infer<typeof linkQuerySchema>): boolean =>
      until > clock.now() && sameSecret(signature, signatureOf(id, until)),
  };
}
