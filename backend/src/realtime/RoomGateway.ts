import type { Namespace } from 'socket.io';

interface RoomEvent {
  rooms: string[];
  excludedRooms: string[];
  name: string;
  payload: unknown;
}

/**
 * Addresses the rooms of `namespace` on every node. It serves this node's sockets first, whereas
 * the adapter's own broadcast waits for PostgreSQL before it does.
 */
export class RoomGateway {
  /** `clusterNamespace` has the PostgreSQL adapter, and `channel` is unique within it. */
  constructor(
    readonly namespace: Namespace,
    private readonly clusterNamespace: Namespace,
    private readonly channel: string,
  ) {
    clusterNamespace.on(`${channel}:emit`, (event: RoomEvent) => this.emitLocally(event));
    clusterNamespace.on(`${channel}:disconnect`, (rooms: string[]) =>
      this.disconnectLocally(rooms),
    );
  }

  emitToRooms(rooms: string[], name: string, payload: unknown, excludedRooms: string[] = []): void {
    // Socket.IO treats an empty list of rooms as every socket.
    if (rooms.length === 0) return;
    const event = { rooms, excludedRooms, name, payload };
    this.emitLocally(event);
    this.clusterNamespace.serverSideEmit(`${this.channel}:emit`, event);
  }

  disconnectRooms(rooms: string[]): void {
    if (rooms.length === 0) return;
    this.disconnectLocally(rooms);
    this.clusterNamespace.serverSideEmit(`${this.channel}:disconnect`, rooms);
  }

  private emitLocally({ rooms, excludedRooms, name, payload }: RoomEvent): void {
    this.namespace.local.to(rooms).except(excludedRooms).emit(name, payload);
  }

  private disconnectLocally(rooms: string[]): void {
    this.namespace.local.in(rooms).disconnectSockets(true);
  }
}
