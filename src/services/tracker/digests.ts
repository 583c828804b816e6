import type { Adapters } from '@/adapters';
import type { PushGateway } from '@/adapters/pushGateway';
import { getAccessToken, setAccessToken } from '@/api/client';
import { claimDigest, registerDevice } from '@/api/generated';

/** Tells the server that this device shows digests, so that it does not email them. */
export async function registerPushDevice(pushGateway: PushGateway): Promise<void> {
  await registerDevice({ body: { token: await pushGateway.register() } });
}

/** Shows the user's pending digest, if any. The server hands each one to a single device. */
export async function deliverDigest(pushGateway: PushGateway): Promise<void> {
  // An unclaimed digest goes by email, so a device that cannot show it must not claim it.
  if (!(await pushGateway.hasPermission())) return;
  const { data } = await claimDigest();
  if (data.digest) await pushGateway.schedule(data.digest);
}

/** A background fetch can run without React, so it loads the token itself. */
export function registerDigestFetch({
  pushGateway,
  tokenStore,
}: Pick<Adapters, 'pushGateway' | 'tokenStore'>): void {
  pushGateway.setBackgroundHandler(async () => {
    const credentials = await tokenStore.load();
    if (!credentials) return;
    if (!getAccessToken()) setAccessToken(credentials.token);
    await deliverDigest(pushGateway);
  });
}
