import { ComposeHarness } from '@/testing/ComposeHarness';

export const SEND_ROUTE = 'POST /mail/send';

export async function setUpDraft() {
  const harness = new ComposeHarness();
  const { server } = await harness.addAccount();
  await harness.sync();
  return { harness, server, draft: await harness.writeDraft() };
}
