import { setTimeout } from 'node:timers/promises';
import { RELAY_COMMAND_TTL_MS } from '@foyer/contract/timing';
import { startDatabaseOutage } from '../../support/databaseFaults';
import { waitUntil } from '../../support/waitUntil';
import type { Cluster } from './Cluster';
import { LoadGenerator } from './LoadGenerator';

const UNLOCKS_BEFORE_FAULT = 10;
const DATABASE_OUTAGE_MS = 2_000;
/** Long enough for a relay command to expire, and for its retry to be waiting. */
const SUSPENSION_MS = RELAY_COMMAND_TTL_MS + 2_000;

async function restartNode(node, signal: NodeJS.Signals) {
  await node.stop(signal);
  await node.start();
}

async function interruptDatabase({ database }: Cluster) {
  const endOutage = await startDatabaseOutage(database.url);
  await setTimeout(DATABASE_OUTAGE_MS);
  await endOutage();
}

async function suspendConnector({ child }) {
  child.kill('SIGSTOP');
  await setTimeout(SUSPENSION_MS);
  child.kill('SIGCONT');
}

async function runLoadWithFault(cluster: Cluster, injectFault: () => Promise<unknown>) {
  const load = new LoadGenerator(cluster);
  await Promise.all([
    load.completed,
    waitUntil(() => load.grantedCount >= UNLOCKS_BEFORE_FAULT).then(injectFault),
  ]);
}

async function runLoadWithoutSmtp(cluster: Cluster) {
  await cluster.mailbox.stop();
  await new LoadGenerator(cluster).completed;
  await cluster.mailbox.start();
}

/** Each load completes only if the cluster recovers from its fault. */
export async function runFaults(cluster: Cluster) {
  const { nodes, sites } = cluster;
  await runLoadWithoutSmtp(cluster);
  await runLoadWithFault(cluster, () => interruptDatabase(cluster));
  await runLoadWithFault(cluster, () => restartNode(nodes[0], 'SIGKILL'));
  await runLoadWithFault(cluster, () => restartNode(nodes[1], 'SIGTERM'));
  await runLoadWithFault(cluster, () => suspendConnector(sites[0].connector));
  // Backdates the locks of the interrupted jobs, instead of waiting two minutes for their release.
  await cluster.sequelize.query(
    "UPDATE graphile_worker._private_jobs SET locked_at = locked_at - interval '2 minutes'",
  );
}
