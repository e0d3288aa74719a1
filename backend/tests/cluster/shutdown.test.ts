import { describe, expect, it, onTestFinished } from 'vitest';
import { createMember, createWiredEntrance } from '../../../test/support/factories';
import { Call } from '../../src/models/calls';
import { getCallState, startCall } from '../support/calls';
import { startNode } from '../support/cluster';
import { backend, connectController, connectPhone, setUpBackend } from '../support/testBackend';
import { postUnlock } from '../support/unlock';

setUpBackend();

async function startNodeWithController() {
  const node = await startNode();
  onTestFinished(async () => {
    await node.stop('SIGKILL');
  });
  const { property, entrance, controller: credentials } = await createWiredEntrance();
  const admin = await createMember(property, 'admin');
  return { node, entrance, admin, controller: await connectController(credentials, node) };
}

describe('SIGTERM', { timeout: 90_000 }, () => {
  it.each([
    ['the same node', (node) => node],
    ['another node', () => backend],
  ])(
    "on a controller's node completes an unlock that is in progress on %s",
    async (_title, getRequestNode) => {
      const { node, entrance, admin, controller } = await startNodeWithController();
      controller.commandHandlers['relay:pulse'] = async () => {
        void node.stop();
        await node.waitForLog('Backend stopping');
        await controller.sendHeartbeat();
        return { status: 'pulsed' };
      };

      const response = await postUnlock(admin, entrance, {}, getRequestNode(node));

      expect(response.body.result).toBe('granted');
      expect(await node.stop()).toBe(0);
    },
  );

  it('during a ring leaves the call to end as missed at its deadline', async () => {
    const { node, admin, controller } = await startNodeWithController();
    const call = await startCall(controller);
    await node.stop();
    const phone = await connectPhone(admin);
    const stateAfterShutdown = await getCallState(call);

    await Call.update({ ringDeadline: new Date() }, { where: { id: call.id } });

    expect(stateAfterShutdown).toEqual({ outcome: 'ringing', isEnded: false });
    expect(await phone.waitForEvent('call:ended')).toEqual({ callId: call.id, outcome: 'missed' });
  });
});
