import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';

/** Forwards loopback connections to `targetAddress` (`host:port`), and can stall or drop them. */
export class TcpProxy {
  private readonly server = createServer((socket) => this.acceptConnection(socket));
  private readonly sockets = new Set<Socket>();
  private isPaused = false;

  constructor(private readonly targetAddress: string) {}

  get port() {
    return (this.server.address() as AddressInfo).port;
  }

  async startServer() {
    await once(this.server.listen(0, '127.0.0.1'), 'listening');
  }

  async stopServer() {
    this.server.close();
    this.dropConnections();
    await once(this.server, 'close');
  }

  pauseTraffic() {
    this.isPaused = true;
    this.sockets.forEach((socket) => socket.pause());
  }

  resumeTraffic() {
    this.isPaused = false;
    this.sockets.forEach((socket) => socket.resume());
  }

  dropConnections() {
    this.sockets.forEach((socket) => socket.destroy());
    this.sockets.clear();
  }

  private acceptConnection(clientSocket: Socket) {
    const { hostname, port } = new URL(`http://${this.targetAddress}`);
    const targetSocket = connect(Number(port), hostname);
    this.forwardData(clientSocket, targetSocket);
    this.forwardData(targetSocket, clientSocket);
  }

  private forwardData(source: Socket, destination: Socket) {
    this.sockets.add(source.setNoDelay());
    source.on('data', (chunk) => destination.write(chunk));
    source.on('error', () => destination.destroy());
    source.on('close', () => destination.destroy());
    if (this.isPaused) source.pause();
  }
}
