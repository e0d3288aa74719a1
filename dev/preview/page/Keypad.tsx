import { useState, type ReactNode } from 'react';
import { sendHardwareAction } from './devApi';

interface Props {
  panelPath: string;
  isEnabled: boolean;
  onDial(dialCode: string): void;
}

export function Keypad({ panelPath, isEnabled, onDial }: Props): ReactNode {
  const [digits, setDigits] = useState('');
  const [prompt, setPrompt] = useState('Dial code or PIN');
  const canSubmit = isEnabled && digits !== '';

  function dialUnit(): void {
    setDigits('');
    onDial(digits);
  }

  async function enterPin(): Promise<void> {
    setDigits('');
    const isAccepted = await sendHardwareAction(panelPath, { type: 'enterCode', code: digits });
    setPrompt(isAccepted ? 'PIN accepted' : 'PIN refused');
  }

  function renderDigitButton(digit: string): ReactNode {
    return (
      <button key={digit} onClick={() => setDigits(digits + digit)}>
        {digit}
      </button>
    );
  }

  return (
    <>
      <input
        aria-label="Keypad"
        inputMode="numeric"
        placeholder={prompt}
        value={digits}
        onChange={(event) => setDigits(event.target.value.replace(/\D/g, ''))}
      />
      <div className="grid">
        {[...'123456789'].map(renderDigitButton)}
        <button disabled={!canSubmit} onClick={dialUnit}>
          Call
        </button>
        {renderDigitButton('0')}
        <button disabled={!canSubmit} onClick={enterPin}>
          Enter PIN
        </button>
      </div>
    </>
  );
}
