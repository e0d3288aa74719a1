import { EventEmitter } from 'node:events';
import { z } from 'zod';
import type { DeviceEventInput } from '../types';
import type { PanelConfig } from './config';
import type { IncomingRequest, SendResponse } from './SipEndpoint';
import type { Flow } from './SipTransport';

/** Bounds the time until a panel that lost power is reported. */
const MAX_EXPIRES_SECONDS = 300;
/** Allows for a refresh that is sent at expiry and then retransmitted. */
const GRACE_PERIOD_SECONDS = 32;

const expiresSchema = z.coerce
  .number()
  .int()
  .min(0)
  .max(MAX_EXPIRES_SECONDS)
  .catch(MAX_EXPIRES_SECONDS);

export interface Registration {
  flow: Flow;
  contactUri: string;
  expiryTimer: NodeJS.Timeout;
}

/** Holds the newest registration of each panel. */
export class Registrar extends EventEmitter<{ deviceEvent: [event: DeviceEventInput] }> {
  private readonly registrations = new Map<PanelConfig, Registration>();

  getRegistration(panel: PanelConfig): Registration | undefined {
    return this.registrations.get(panel);
  }

  handleRegister(
    panel: PanelConfig,
    { request, flow }: IncomingRequest,
    sendResponse: SendResponse,
  ): void {
    const [contact] = request.headers.contact;
    if (!contact) return sendResponse(200);

    const previous = this.registrations.get(panel);
    const expires = expiresSchema.parse(contact.params.expires ?? request.headers.expires);
    if (expires === 0) {
      // A panel may remove its old contact after it has registered a new one.
      if (contact.uri === '*' || contact.uri === previous?.contactUri) {
        this.removeRegistration(panel);
      }
      return sendResponse(200);
    }

    clearTimeout(previous?.expiryTimer);
    const timeoutMs = (expires + GRACE_PERIOD_SECONDS) * 1000;
    const expiryTimer = setTimeout(() => this.removeRegistration(panel), timeoutMs);
    this.registrations.set(panel, { flow, contactUri: contact.uri, expiryTimer });
    if (!previous) this.reportChange(panel, 'panel_registered');
    const params = { ...contact.params, expires };
    sendResponse(200, { headers: { contact: [{ ...contact, params }], expires } });
  }

  stop(): void {
    for (const { expiryTimer } of this.registrations.values()) clearTimeout(expiryTimer);
    this.registrations.clear();
  }

  private removeRegistration(panel: PanelConfig): void {
    clearTimeout(this.registrations.get(panel)?.expiryTimer);
    if (this.registrations.delete(panel)) this.reportChange(panel, 'panel_unregistered');
  }

  private reportChange({ name, relay }: PanelConfig, code: DeviceEventInput['code']): void {
    this.emit('deviceEvent', { code, detail: name, relay });
  }
}
