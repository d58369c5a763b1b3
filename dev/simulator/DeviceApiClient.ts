import type { CommandPollReply, CommandResult } from '@/domain/control/commands/types';

import type { DeviceTransport, TransportRequest } from './deviceTransport';

export interface ReadingsReply {
  storedCount: number;
  warnings: { field: string; message: string }[];
  deviceSecret?: string;
}

/** The server answered with a status other than 200. */
export class DeviceResponseError extends Error {
  constructor(
    readonly status: number,
    message: string,
  ) {
    super(message);
  }
}

/** One device's client for the public device API. */
export class DeviceApiClient {
  /** `bearerToken` is a device secret, or a pairing code until a reply replaces it with one. */
  constructor(
    readonly deviceId: string,
    public bearerToken: string,
    private readonly transport: DeviceTransport,
    private readonly storeSecret?: (deviceSecret: string) => void,
  ) {}

  /** `message` holds one reading's fields, or `readings` for a batch. */
  async postReadings(message: object): Promise<ReadingsReply> {
    const body = { deviceId: this.deviceId, ...message };
    const reply = await this.sendRequest<ReadingsReply>({
      method: 'POST',
      path: '/readings',
      body,
    });
    if (reply.deviceSecret !== undefined) {
      this.bearerToken = reply.deviceSecret;
      this.storeSecret?.(reply.deviceSecret);
    }
    return reply;
  }

  pollCommands(): Promise<CommandPollReply> {
    const query = new URLSearchParams({ deviceId: this.deviceId });
    return this.sendRequest({ method: 'GET', path: `/commands?${query}` });
  }

  async postResult(commandId: string, result: CommandResult): Promise<void> {
    await this.sendRequest({ method: 'POST', path: '/results', body: { commandId, result } });
  }

  private async sendRequest<Reply>(request: Omit<TransportRequest, 'bearerToken'>): Promise<Reply> {
    const { status, body } = await this.transport({ ...request, bearerToken: this.bearerToken });
    if (status !== 200) {
      const message = `${request.method} ${request.path} returned ${status}: ${JSON.stringify(body)}`;
      throw new DeviceResponseError(status, message);
    }
    return body as Reply;
  }
}
