import { writeFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';
import { emailSchema, nameSchema } from '@foyer/contract/common';
import { serialSchema } from '@foyer/contract/controllerLabel';
import type { Sequelize } from 'sequelize';
import { z } from 'zod';
import { openDatabase } from '../models';
import { provisionController } from '../services/controllers/provisioning';
import { createOrganisation } from '../services/organisations';
import { renderLabelPng } from './labelImage';

const USAGE = `Usage:
  npm run cli -- create-organisation --name <name> --admin-name <name> --admin-email <email>
  npm run cli -- provision-controller --serial <serial> --model <model> [--label-file <file.png>]`;

function parseOptions<Shape extends z.ZodRawShape>(
  args: string[],
  shape: Shape,
): z.output<z.ZodObject<Shape>> {
  const options = Object.fromEntries(
    Object.keys(shape).map((name) => [name, { type: 'string' as const }]),
  );
  const result = z.object(shape).safeParse(parseArgs({ args, options }).values, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  throw new Error(
    result.error.issues.map((issue) => `--${String(issue.path[0])}: ${issue.message}`).join('\n'),
  );
}

async function runWithDatabase(
  runCommand: (sequelize: Sequelize) => Promise<object>,
): Promise<void> {
  const databaseUrl = process.env.DATABASE_URL;
  if (!databaseUrl) throw new Error('DATABASE_URL is required');
  const sequelize = await openDatabase(databaseUrl);
  console.log(JSON.stringify(await runCommand(sequelize)));
  await sequelize.close();
}

async function runCreateOrganisation(args: string[]): Promise<void> {
  const options = parseOptions(args, {
    name: nameSchema,
    'admin-name': nameSchema,
    'admin-email': emailSchema,
  });
  const { name, 'admin-name': adminName, 'admin-email': adminEmail } = options;
  await runWithDatabase(async (sequelize) => {
    const organisation = await createOrganisation(sequelize, { name, adminName, adminEmail });
    return { id: organisation.id, name, adminEmail };
  });
}

async function runProvisionController(args: string[]): Promise<void> {
  const options = parseOptions(args, {
    serial: serialSchema,
    model: nameSchema,
    'label-file': z.string().endsWith('.png').optional(),
  });
  const labelFile = options['label-file'];
  // The secret cannot be printed again, so a failed write must roll the provisioning back.
  await runWithDatabase((sequelize) =>
    sequelize.transaction(async (transaction) => {
      const controller = await provisionController(options.serial, options.model, transaction);
      if (labelFile) await writeFile(labelFile, await renderLabelPng(controller.label));
      return controller;
    }),
  );
}

const [command, ...args] = process.argv.slice(2);
try {
  if (command === 'create-organisation') await runCreateOrganisation(args);
  else if (command === 'provision-controller') await runProvisionController(args);
  else throw new Error(USAGE);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exit(1);
}
