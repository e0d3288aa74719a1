import { loadAnnouncements } from '../../assets';
import { playAudio } from '../../media/playAudio';
import type { CallMedia } from './CallMedia';
import type { Dialog } from './Dialog';
import { subscribeToDtmf } from './dtmf';
import { createTone } from './tones';

const INTER_DIGIT_TIMEOUT_MS = 5_000;
const ENTRY_TIMEOUT_MS = 45_000;
/** The limit of `keypad:code`. */
const MAX_DIGIT_COUNT = 32;

/** `#` or a pause submits the digits, and `*` clears them. Resolves with '' if there is no code. */
function readCode(dialog: Dialog, media: CallMedia): Promise<string> {
  return new Promise((resolve) => {
    let digits = '';
    let isFinished = false;
    let digitTimer: NodeJS.Timeout | undefined;
    const entryTimer = setTimeout(finishEntry, ENTRY_TIMEOUT_MS, '');

    function finishEntry(code: string): void {
      isFinished = true;
      clearTimeout(digitTimer);
      clearTimeout(entryTimer);
      resolve(code);
    }

    dialog.once('end', () => finishEntry(''));
    subscribeToDtmf(dialog, media.audio, (key) => {
      if (isFinished || (key === '#' && !digits)) return;
      if (key === '#') return finishEntry(digits);
      digits = key === '*' ? '' : digits + key;
      if (digits.length === MAX_DIGIT_COUNT) return finishEntry(digits);
      clearTimeout(digitTimer);
      if (digits) digitTimer = setTimeout(finishEntry, INTER_DIGIT_TIMEOUT_MS, digits);
    });
  });
}

/** Answers a call to the keypad number, submits one code, plays the result and hangs up. */
export async function runKeypadCall(
  dialog: Dialog,
  media: CallMedia,
  submitCode: (code: string) => Promise<boolean>,
): Promise<void> {
  const callEnd = new AbortController();
  dialog.once('end', () => callEnd.abort());
  dialog.acceptInvite();

  const code = await readCode(dialog, media);
  if (code) {
    const { codec } = media.initialOffer.audio;
    const isDoorOpen = await submitCode(code);
    const samples = isDoorOpen
      ? (await loadAnnouncements())['door-open'][codec]
      : createTone('denied', codec);
    await playAudio(samples, (packet) => media.audio.sendPacket(packet), callEnd.signal);
  }
  dialog.hangUp();
}
