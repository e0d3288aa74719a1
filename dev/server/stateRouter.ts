import { Router } from 'express';
import { Controller } from '../../backend/src/models/devices';
import { Entrance, Site, Unit } from '../../backend/src/models/properties';
import type { CaughtMail, SmtpCatcher } from '../../test/support/SmtpCatcher';
import type { SimulatedControllerState } from '../hardware/SimulatedController';
import type { SampleHardware } from './sampleHardware';

const MAX_CALL_BUTTONS = 11;
const MAX_MAIL_COUNT = 20;

/** A controller's hardware state, with the current names from the database. */
export interface Installation extends SimulatedControllerState {
  siteName: string;
  entrances: { relay: number | null; name: string }[];
  units: { name: string; dialCode: string }[];
}

export interface DevState {
  installations: Installation[];
  mail: CaughtMail[];
}

async function describeInstallation(state: SimulatedControllerState): Promise<Installation> {
  const controller = await Controller.findOne({ where: { serial: state.serial } });
  const site = controller?.siteId ? await Site.findByPk(controller.siteId) : null;
  if (!controller || !site) return { ...state, siteName: 'Unclaimed', entrances: [], units: [] };
  const entrances = await Entrance.findAll({
    where: { controllerId: controller.id },
    attributes: ['relay', 'name'],
  });
  const units = await Unit.findAll({
    where: { siteId: site.id },
    attributes: ['name', 'dialCode'],
    order: ['dialCode'],
    limit: MAX_CALL_BUTTONS,
  });
  units.sort((first, second) => first.name.localeCompare(second.name, 'en', { numeric: true }));
  return { ...state, siteName: site.name, entrances, units };
}

export function createStateRouter(hardware: SampleHardware, mailbox: SmtpCatcher): Router {
  return Router().get('/state', async (_request, response) => {
    const state: DevState = {
      installations: await Promise.all(
        hardware.controllers.map((controller) => describeInstallation(controller.getState())),
      ),
      mail: mailbox.messages.slice(-MAX_MAIL_COUNT).reverse(),
    };
    response.json(state);
  });
}
