import { MAX_PIN_DIGITS } from '@foyer/contract/pins';
import type { Job } from '../../core/jobs';
import { attemptDelivery, MAIL_MAX_ATTEMPTS, type Mail } from '../../core/mail';
import { User } from '../../models/accounts';

interface KeypadAlert {
  userId: string;
  entranceName: string;
  siteName: string;
  failureCount: number;
}

export const keypadAlertJob: Job<KeypadAlert> = {
  name: 'sendKeypadAlert',
  maxAttempts: MAIL_MAX_ATTEMPTS,
  async run(context, { userId, entranceName, siteName, failureCount }, attempt) {
    const user = await User.findByPk(userId);
    if (!user) return;
    const mail: Mail = {
      to: user.email,
      subject: `Repeated wrong PINs at ${entranceName}`,
      blocks: [
        {
          type: 'paragraph',
          text: `${failureCount} wrong PINs were typed at ${entranceName}, ${siteName}, in the last hour. Someone may be trying to guess one.`,
        },
        {
          type: 'paragraph',
          text: `For the next hour this keypad takes only ${MAX_PIN_DIGITS}-digit PINs. Unlocking from the app works as usual. Open Logs in Foyer to see the attempts.`,
        },
      ],
    };
    await attemptDelivery(context, mail, attempt);
  },
};
