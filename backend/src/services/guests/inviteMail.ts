import { INVITE_ACCEPT_DAYS } from '@foyer/contract/guestInvites';
import dayjs from 'dayjs';
import type { Transaction } from 'sequelize';
import type { AppContext } from '../../context';
import { enqueueJob, type Job } from '../../core/jobs';
import { attemptDelivery, MAIL_MAX_ATTEMPTS, type Mail, type MailBlock } from '../../core/mail';
import { GuestInvite } from '../../models/grants';
import { emitToUsers } from '../../realtime/phoneEvents';
import { formatWindow } from '../people/accessWindows';
import { listAdminUserIds } from '../people/memberships';
import { createSignInInstructions } from '../people/welcomeMail';
import { findInvite, type InviteRecord } from './queries';

export function listEntranceLabels(entrances: InviteRecord['entrances']): string[] {
  return entrances.map(({ name, location }) => `${name} (${location})`);
}

function createAccessBlocks(invite: InviteRecord): MailBlock[] {
  const timezones = new Set(invite.entrances.map((entrance) => entrance.timezone));
  return [...timezones].flatMap((timezone): MailBlock[] => {
    const entrances = invite.entrances.filter((entrance) => entrance.timezone === timezone);
    return [
      { type: 'paragraph', text: `Your access is ${formatWindow({ ...invite, timezone })}:` },
      { type: 'list', items: listEntranceLabels(entrances) },
    ];
  });
}

function createInviteMail(invite: InviteRecord): Mail {
  const introduction = invite.acceptedAt
    ? `Here are the current details of your guest access at ${invite.orgName}.`
    : `${invite.orgName} has invited you to open its doors from your phone. Sign in to Foyer within ${INVITE_ACCEPT_DAYS} days to accept.`;
  return {
    to: invite.email,
    subject: `Your guest access to ${invite.orgName}`,
    blocks: [
      { type: 'paragraph', text: introduction },
      ...createAccessBlocks(invite),
      ...createSignInInstructions(invite.email),
    ],
  };
}

/** `sendCount` identifies one send, so that a superseded job neither sends nor sets `deliveryStatus`. */
export const inviteMailJob: Job<{ inviteId: string; sendCount: number }> = {
  name: 'sendGuestInvite',
  maxAttempts: MAIL_MAX_ATTEMPTS,
  async run(context, { inviteId, sendCount }, attempt) {
    const invite = await findInvite(context, inviteId);
    if (!invite || invite.revokedAt || invite.sendCount !== sendCount) return;
    const deliveryStatus = await attemptDelivery(context, createInviteMail(invite), attempt);
    await GuestInvite.update({ deliveryStatus }, { where: { id: inviteId, sendCount } });
    emitToUsers(context, await listAdminUserIds(invite.orgId), 'access:changed', {});
  },
};

export function getAcceptDeadline(): Date {
  return dayjs()
    .add(INVITE_ACCEPT_DAYS * 24, 'hours')
    .toDate();
}

/** Each email gives the guest the full time to accept again. */
export async function enqueueInviteMail(
  context: AppContext,
  invite: { id: string; sendCount: number },
  transaction: Transaction,
): Promise<void> {
  const sendCount = invite.sendCount + 1;
  await GuestInvite.update(
    { sendCount, deliveryStatus: 'pending', acceptDeadline: getAcceptDeadline() },
    { where: { id: invite.id }, transaction },
  );
  await enqueueJob(context, inviteMailJob, { inviteId: invite.id, sendCount }, transaction);
}
