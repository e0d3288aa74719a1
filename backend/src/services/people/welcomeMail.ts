import { ROLE_LABELS } from '@foyer/contract/roles';
import type { Job } from '../../core/jobs';
import { attemptDelivery, MAIL_MAX_ATTEMPTS, type Mail, type MailBlock } from '../../core/mail';
import { Membership, Organisation, User } from '../../models/accounts';

export function createSignInInstructions(email: string): MailBlock[] {
  return [
    { type: 'paragraph', text: 'To sign in:' },
    {
      type: 'list',
      items: [
        `Open the Foyer app on your phone and enter ${email}.`,
        'Tap “Email me a code”, and enter the code that you receive.',
        'Tap “Create passkey”. There is no password to remember.',
      ],
    },
    { type: 'paragraph', text: 'If you already use Foyer with this address, just open the app.' },
  ];
}

export const welcomeMailJob: Job<{ membershipId: string }> = {
  name: 'sendWelcomeMail',
  maxAttempts: MAIL_MAX_ATTEMPTS,
  async run(context, { membershipId }, attempt) {
    const membership = await Membership.findByPk(membershipId);
    if (!membership) return;
    const { email } = await User.findByPk(membership.userId, { rejectOnEmpty: true });
    const organisation = await Organisation.findByPk(membership.orgId, { rejectOnEmpty: true });
    const mail: Mail = {
      to: email,
      subject: `Welcome to ${organisation.name}`,
      blocks: [
        { type: 'paragraph', text: `Hello ${membership.name},` },
        {
          type: 'paragraph',
          text: `${organisation.name} has added you to Foyer, the app that answers the intercom and opens doors from your phone. Your role: ${ROLE_LABELS[membership.role]}.`,
        },
        ...createSignInInstructions(email),
      ],
    };
    await attemptDelivery(context, mail, attempt);
  },
};
