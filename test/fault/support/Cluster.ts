import { openDatabase } from '../../../backend/src/models';
import { createTemporaryDatabase, type TemporaryDatabase } from '../../../dev/server/database';
import { BackendProcess } from '../../support/BackendProcess';
import { createMember, createWiredEntrance } from '../../support/factories';
import { SmtpCatcher } from '../../support/SmtpCatcher';
import { RecordingClient } from '../../support/socketClients';
import { ConnectorProcess } from './ConnectorProcess';

/** Two backend nodes, and four sites that each have an entrance, a connector and an admin's phone. */
export class Cluster {
  readonly mailbox = new SmtpCatcher();
  readonly nodes: BackendProcess[] = [];
  readonly sites = [];
  database: TemporaryDatabase;
  sequelize: Awaited<ReturnType<typeof openDatabase>>;
  smtpUrl: string;

  async start() {
    this.database = await createTemporaryDatabase();
    this.smtpUrl = await this.mailbox.start();
    const settings = { DATABASE_URL: this.database.url, SMTP_URL: this.smtpUrl };
    this.nodes.push(new BackendProcess(settings), new BackendProcess(settings));
    await Promise.all(this.nodes.map((node) => node.start()));
    this.sequelize = await openDatabase(this.database.url);
    await Promise.all(
      this.nodes.flatMap((connectorNode) =>
        this.nodes.map((phoneNode) => this.addSite(connectorNode, phoneNode)),
      ),
    );
  }

  async stop() {
    for (const { phone } of this.sites) phone.close();
    await Promise.all(this.sites.map(({ connector }) => connector.stop()));
    await Promise.all(this.nodes.map((node) => node.stop('SIGKILL')));
    await this.sequelize?.close();
    await Promise.all([this.mailbox.stop(), this.database.dropDatabase()]);
  }

  private async addSite(connectorNode: BackendProcess, phoneNode: BackendProcess) {
    const { property, controller, entrance } = await createWiredEntrance();
    const admin = await createMember(property, 'admin');
    const connector = new ConnectorProcess(connectorNode.url, controller);
    const phone = new RecordingClient(phoneNode.url, { token: admin.token });
    phone.socket.io.reconnection(true).reconnectionDelay(200).reconnectionDelayMax(1000);
    this.sites.push({ entrance, admin, controller, connector, phone });
    await Promise.all([connector.started, phone.connect()]);
  }
}
