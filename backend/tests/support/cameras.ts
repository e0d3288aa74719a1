import { createMember } from '../../../test/support/factories';
import { createJpeg, linkCamera } from '../../../test/support/logFactories';
import { requestAs } from './testBackend';
import { createOnlineEntrance } from './unlock';

export const PORCH_CAMERA = { key: 'porch', name: 'Porch', isOnline: true };

/** Like `createOnlineEntrance`, with an admin and a linked camera that returns snapshots. */
export async function createCameraEntrance() {
  const fixtures = await createOnlineEntrance();
  const jpegBase64 = (await createJpeg(1280, 720)).toString('base64');
  fixtures.controller.commandHandlers['camera:snapshot'] = () => ({ jpegBase64 });
  await fixtures.controller.sendHeartbeat({ cameras: [PORCH_CAMERA] });
  return {
    ...fixtures,
    camera: await linkCamera(fixtures.entrance, PORCH_CAMERA.key),
    admin: await createMember(fixtures.property, 'admin', { name: 'Ada Okafor' }),
  };
}

export function postCameraOffer(member, camera) {
  return requestAs(member).post(`/media/cameras/${camera.id}`).send({ sdp: 'fake-offer' });
}
