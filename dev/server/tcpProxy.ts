import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { findFreePort } from './freePort';

/** A loopback proxy that gives one test an outage of a service that other tests share. */
export class TcpProxy {
  private readonly sockets = new Set<Socket>();
  private readonly server = createServer(client => this.forward(client));
  private outageTrigger: string | null = null;

  private constructor(
    private readonly target: URL,
    private readonly port: number,
  ) {}

  /** `targetUrl` must include its port. */
  static async create(targetUrl: string): Promise<TcpProxy> {
    const proxy = new TcpProxy(new URL(targetUrl), await findFreePort());
    await proxy.resume();
    return proxy;
  }

  get url(): string {
    const url = new URL(this.target);
    url.host = `127.0.0.1:${this.port}`;
    return url.href;
  }

  /** Cuts the open connections and refuses new ones. */
  interrupt(): void {
    this.outageTrigger = null;
    this.server.close();
    this.sockets.forEach(socket => socket.destroy());
  }

  /** Interrupts as soon as a client sends `text`, which the service then never receives. */
  interruptOnText(text: string): void {
    this.outageTrigger = text;
  }

  async resume(): Promise<void> {
    if (!this.server.listening) {
      await once(this.server.listen(this.port, '127.0.0.1'), 'listening');
    }
  }

  private forward(client: Socket): void {
    const service = connect(Number(this.target.port), this.target.hostname);
    client.on('data', chunk => {
      if (this.outageTrigger !== null && chunk.includes(this.outageTrigger)) {
        this.interrupt();
      } else {
        service.write(chunk);
      }
    });
    service.pipe(client);
    for (const socket of [client, service]) {
      this.sockets.add(socket.setNoDelay());
      // Every error is followed by a close event.
      socket.on('error', () => undefined);
      socket.on('close', () => {
        this.sockets.delete(socket);
        client.destroy();
        service.destroy();
      });
    }
  }
}
