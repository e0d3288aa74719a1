import { randomInt } from 'node:crypto';
import { formatControllerLabel } from '@foyer/contract/controllerLabel';
import type { Transaction } from 'sequelize';
import { HttpError } from '../../core/errors';
import { generateToken, hashToken } from '../../core/secrets';
import { Controller } from '../../models/devices';

// Omits 0, 1, I, L and O, which are easily misread on a label.
const CLAIM_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
const CLAIM_CODE_LENGTH = 12;

export interface ProvisionedController {
  serial: string;
  secret: string;
  label: string;
}

function generateClaimCode(): string {
  return Array.from({ length: CLAIM_CODE_LENGTH }, () =>
    CLAIM_CODE_ALPHABET.charAt(randomInt(CLAIM_CODE_ALPHABET.length)),
  ).join('');
}

export async function provisionController(
  serial: string,
  model: string,
  transaction?: Transaction,
): Promise<ProvisionedController> {
  if (await Controller.findOne({ where: { serial }, transaction })) {
    throw new HttpError(409, 'serial_exists', `A controller with serial ${serial} already exists.`);
  }
  const secret = generateToken();
  const claimCode = generateClaimCode();
  await Controller.create(
    { serial, model, secretHash: hashToken(secret), claimCodeHash: hashToken(claimCode) },
    { transaction },
  );
  return { serial, secret, label: formatControllerLabel({ serial, claimCode }) };
}
