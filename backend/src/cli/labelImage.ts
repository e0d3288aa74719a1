import { controllerLabelSchema, parseControllerLabel } from '@foyer/contract/controllerLabel';
import QRCode from 'qrcode';
import sharp from 'sharp';

const WIDTH_PX = 600;
const CAPTION_HEIGHT_PX = 110;

/** Renders the QR code above the serial and the claim code, which can be typed if it is damaged. */
export async function renderLabelPng(label: string): Promise<Buffer> {
  const { serial, claimCode } = controllerLabelSchema.parse(parseControllerLabel(label));
  const groupedClaimCode = claimCode.replace(/(.{4})(?=.)/g, '$1-');
  const caption = `
    <svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PX}" height="${CAPTION_HEIGHT_PX}"
      font-family="monospace" font-size="28" text-anchor="middle">
      <text x="50%" y="28">Serial ${serial}</text>
      <text x="50%" y="68">Claim code ${groupedClaimCode}</text>
    </svg>`;
  return sharp(await QRCode.toBuffer(label, { width: WIDTH_PX }))
    .extend({ bottom: CAPTION_HEIGHT_PX, background: 'white' })
    .composite([{ input: Buffer.from(caption), gravity: 'south' }])
    .png()
    .toBuffer();
}
