import type { BrowserContext, Page } from '@playwright/test';
import { startTemporaryBackend } from '../../dev/server/localBackend';
import { startBuiltPreview } from '../../dev/server/previewServer';
import { createTestPasskey } from '../../dev/server/softwareAuthenticator';
import { TemporaryDirectory } from './TemporaryDirectory';

export type PreviewStack = Awaited<ReturnType<typeof startPreviewStack>>;

/** The production backend on an empty database, and the app built for Chromium. */
export async function startPreviewStack(settings: Record<string, string> = {}) {
  const backend = await startTemporaryBackend(settings);
  const outputDirectory = new TemporaryDirectory();
  const preview = await startBuiltPreview({ backendUrl: backend.url }, outputDirectory.path);
  return {
    backend,
    previewUrl: preview.url,
    async stop() {
      await backend.stop();
      await preview.stop();
      outputDirectory.dispose();
    },
  };
}

/** Opens the app, signed in with a passkey as `member`, or signed out. */
export async function openPhonePage(
  stack: PreviewStack,
  context: BrowserContext,
  member?: { userId: string; email: string },
) {
  const page = await context.newPage();
  if (!member) {
    await page.goto(`${stack.previewUrl}/phone.html`);
    return page;
  }
  await createTestPasskey({ id: member.userId, email: member.email });
  await page.goto(`${stack.previewUrl}/phone.html?login=${encodeURIComponent(member.email)}`);
  await page.getByRole('button', { name: 'Settings' }).waitFor();
  return page;
}

/** Sums the inbound RTP statistics of the page's open peer connections. */
export function getMediaStatistics(page: Page) {
  return page.evaluate(async () => {
    const totals = { decodedFrameCount: 0, audioPacketCount: 0, audioEnergy: 0 };
    for (const connection of window.peerConnections) {
      for (const report of (await connection.getStats()).values()) {
        if (report.type !== 'inbound-rtp') continue;
        totals.decodedFrameCount += report.framesDecoded ?? 0;
        totals.audioPacketCount += report.kind === 'audio' ? report.packetsReceived : 0;
        totals.audioEnergy += report.totalAudioEnergy ?? 0;
      }
    }
    return totals;
  });
}
