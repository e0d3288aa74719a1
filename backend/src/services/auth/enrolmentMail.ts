import dayjs from 'dayjs';
import type { Job } from '../../core/jobs';
import { attemptDelivery, MAIL_MAX_ATTEMPTS, type Mail } from '../../core/mail';
import { generateNumericCode, hashCode } from '../../core/secrets';
import { User } from '../../models/accounts';
import { EnrolmentCode } from '../../models/credentials';

const CODE_DIGIT_COUNT = 8;
const CODE_TTL_MINUTES = 15;

/** Generates the code in the job, so that the job's stored payload never contains it. */
export const enrolmentCodeJob: Job<{ userId: string }> = {
  name: 'sendEnrolmentCode',
  maxAttempts: MAIL_MAX_ATTEMPTS,
  async run(context, { userId }, attempt) {
    const user = await User.findByPk(userId);
    if (!user) return;
    const code = generateNumericCode(CODE_DIGIT_COUNT);
    await EnrolmentCode.upsert({
      userId,
      codeHash: hashCode(context.config.PIN_SECRET, userId, code),
      failedAttemptCount: 0,
      challenge: null,
      expiresAt: dayjs().add(CODE_TTL_MINUTES, 'minutes').toDate(),
    });
    const mail: Mail = {
      to: user.email,
      subject: 'Your Foyer sign-in code',
      blocks: [
        { type: 'paragraph', text: 'Enter this code in Foyer to set up your phone:' },
        { type: 'code', text: code },
        {
          type: 'paragraph',
          text: `It works once and expires in ${CODE_TTL_MINUTES} minutes. Never share it. If you did not ask for it, you can ignore this email.`,
        },
      ],
    };
    await attemptDelivery(context, mail, attempt);
  },
};

export const newPasskeyNoticeJob: Job<{ userId: string; phoneName: string }> = {
  name: 'sendNewPasskeyNotice',
  maxAttempts: MAIL_MAX_ATTEMPTS,
  async run(context, { userId, phoneName }, attempt) {
    const user = await User.findByPk(userId);
    if (!user) return;
    const mail: Mail = {
      to: user.email,
      subject: 'A passkey was added to your Foyer account',
      blocks: [
        {
          type: 'paragraph',
          text: `A passkey was set up on “${phoneName}”, which can now answer your calls and open your doors.`,
        },
        {
          type: 'paragraph',
          text: 'If this was not you, open Settings in Foyer, remove that phone and its passkey, and tell your administrator.',
        },
      ],
    };
    await attemptDelivery(context, mail, attempt);
  },
};
