import type { IBeacon } from '../../core/beacon/identity';
import type { CancelTimer, Clock } from '../../core/common/Clock';
import { Emitter } from '../../core/common/Emitter';
import { UserError } from '../../core/common/errors';
import { BLOCKER_TITLES } from '../../core/radio/blockers';
import {
  READY_STATUS,
  type Activity,
  type Radio,
  type RadioCapabilities,
  type RadioStatus,
  type ScanListener,
} from '../../core/radio/Radio';
import { PacketBatchDecoder } from './packetBatch';
import type { RadioEvents, RadioRequests } from './radioProtocol';
import { createSocketRpc, deserializeError, type RpcSocket } from './socketRpc';

const RECONNECT_DELAY_MS = 1_000;

interface Options {
  readonly capabilities: RadioCapabilities;
  readonly clock: Clock;
  /** Called again after each disconnection. Null if there is no server to connect to. */
  readonly openSocket: (() => RpcSocket) | null;
  /** The status detail while there is no connection. */
  readonly disconnectedDetail: string;
}

class DisconnectedError extends UserError {}

/** The client of `serveRadio`. Without a connection, Bluetooth reads as unavailable. */
export class RemoteRadio implements Radio {
  readonly capabilities: RadioCapabilities;

  private readonly options: Options;
  private readonly statusChanges = new Emitter<RadioStatus>();
  private readonly advertisingLosses = new Emitter<Error>();
  private readonly disconnectedStatus: RadioStatus;
  private readonly firstConnectionAttempt: Promise<void>;
  private socket: RpcSocket | null = null;
  private server: RadioRequests | null = null;
  private cancelReconnect: CancelTimer | null = null;
  private isClosed = false;
  private scanId = 0;
  private packetDecoder = new PacketBatchDecoder();
  private scanListener: ScanListener | null = null;

  readonly onStatusChange = this.statusChanges.subscribe;
  readonly onAdvertisingLost = this.advertisingLosses.subscribe;

  constructor(options: Options) {
    const { capabilities, openSocket, disconnectedDetail: detail } = options;
    this.options = options;
    this.capabilities = capabilities;
    this.disconnectedStatus = { ...READY_STATUS, bluetooth: 'unavailable', detail };
    this.firstConnectionAttempt = openSocket ? this.connect(openSocket) : Promise.resolve();
  }

  getStatus(): Promise<RadioStatus> {
    return this.callWithFallback((server) => server.getStatus(), this.disconnectedStatus);
  }

  requestAccess(activity: Activity): Promise<RadioStatus> {
    return this.callWithFallback(
      (server) => server.requestAccess(activity),
      this.disconnectedStatus,
    );
  }

  advertise(beacon: IBeacon): Promise<void> {
    return this.callServer((server) => server.advertise(beacon));
  }

  stopAdvertising(): Promise<void> {
    return this.callWithFallback((server) => server.stopAdvertising(), undefined);
  }

  startScan(uuids: readonly string[], listener: ScanListener): Promise<void> {
    const scanId = ++this.scanId;
    this.packetDecoder = new PacketBatchDecoder();
    this.scanListener = listener;
    return this.callServer((server) => server.startScan(scanId, uuids));
  }

  stopScan(): Promise<void> {
    this.scanListener = null;
    return this.callWithFallback((server) => server.stopScan(), undefined);
  }

  async close(): Promise<void> {
    await Promise.allSettled([this.stopAdvertising(), this.stopScan()]);
    this.isClosed = true;
    this.cancelReconnect?.();
    this.socket?.close();
  }

  /** Resolves when the attempt has succeeded or failed. */
  private connect(openSocket: () => RpcSocket): Promise<void> {
    const isReconnection = this.socket !== null;
    const socket = openSocket();
    const rpc = createSocketRpc<RadioRequests, RadioEvents>(socket, this.createEventHandlers());
    this.socket = socket;

    return new Promise((resolve) => {
      // A "close" event follows every "error" event.
      socket.addEventListener('error', () => undefined);
      socket.addEventListener('open', () => {
        this.server = rpc;
        if (isReconnection) void this.getStatus().then((status) => this.statusChanges.emit(status));
        resolve();
      });
      socket.addEventListener('close', () => {
        const wasConnected = this.server !== null;
        this.server = null;
        rpc.$close(this.createDisconnectedError());
        resolve();
        if (this.isClosed) return;
        if (wasConnected) this.statusChanges.emit(this.disconnectedStatus);
        const reconnect = (): void => void this.connect(openSocket);
        this.cancelReconnect = this.options.clock.setTimeout(reconnect, RECONNECT_DELAY_MS);
      });
    });
  }

  private createEventHandlers(): RadioEvents {
    const getListener = (scanId: number): ScanListener | null =>
      scanId === this.scanId ? this.scanListener : null;
    return {
      onStatusChange: (status) => this.statusChanges.emit(status),
      onAdvertisingLost: (error) => this.advertisingLosses.emit(deserializeError(error)),
      onPackets: (scanId, batch) => {
        // The indexes of an earlier scan refer to another table.
        if (scanId !== this.scanId) return;
        const packets = this.packetDecoder.decodeBatch(batch);
        for (const packet of packets) getListener(scanId)?.onPacket(packet);
      },
      onRangedBeacon: (scanId, beacon) => getListener(scanId)?.onRangedBeacon(beacon),
      onScanError: (scanId, error) => getListener(scanId)?.onError(deserializeError(error)),
    };
  }

  private async callServer<T>(sendRequest: (server: RadioRequests) => Promise<T>): Promise<T> {
    await this.firstConnectionAttempt;
    if (!this.server) throw this.createDisconnectedError();
    return sendRequest(this.server);
  }

  /** Resolves with `fallback` if there is no connection, or if it closes during the call. */
  private async callWithFallback<T>(
    sendRequest: (server: RadioRequests) => Promise<T>,
    fallback: T,
  ): Promise<T> {
    try {
      return await this.callServer(sendRequest);
    } catch (error) {
      if (error instanceof DisconnectedError) return fallback;
      throw error;
    }
  }

  private createDisconnectedError(): DisconnectedError {
    const detail = this.options.disconnectedDetail;
    return new DisconnectedError(BLOCKER_TITLES['bluetooth-unavailable'], { detail });
  }
}
