import { listProfileMedia } from '@/api/generated';

import { getDemoAccount, getProfileId } from './accounts';

/** The demo student's generated clip serves as the file on the phone. */
export async function downloadDemoClip(): Promise<Buffer> {
  const account = getDemoAccount('student');
  const { client } = account;
  const path = { profile_id: await getProfileId(account) };
  const { data } = await listProfileMedia({ client, path });
  const response = await fetch(`${client.getConfig().baseURL}${data.items[0].streamUrl}`);
  return Buffer.from(await response.arrayBuffer());
}
