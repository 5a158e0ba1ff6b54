import type { Socket } from 'node:net';
import { Duplex } from 'node:stream';

// The frame layout and these values match agent.c.
const FRAME_TYPES = { bus: 0, controller: 1, command: 2, data: 3, close: 4 };
const HEADER_LENGTH = 4;

/** Opens channels to the agent in the guest. One write on a channel is one write in the guest. */
export class GuestLink {
  private readonly socket: Socket;
  private readonly channelById = new Map<number, Duplex>();
  private pendingBytes = Buffer.alloc(0);

  constructor(socket: Socket) {
    this.socket = socket;
    socket.on('data', (chunk) => this.readFrames(chunk));
  }

  /** `argument` is the user id for "bus" and the shell command for "command". */
  openChannel(target: 'bus' | 'controller' | 'command', argument = '') {
    let channelId = 1;
    while (this.channelById.has(channelId)) channelId++;
    const sendFrame = (type: number, payload = Buffer.alloc(0)) => {
      if (this.channelById.get(channelId) !== channel) return;
      const header = Buffer.from([type, channelId, payload.length & 0xff, payload.length >> 8]);
      this.socket.write(Buffer.concat([header, payload]));
    };
    const channel = new Duplex({
      // Keeps the boundaries of HCI packets.
      readableObjectMode: true,
      allowHalfOpen: false,
      read() {},
      write(chunk, _encoding, callback) {
        sendFrame(FRAME_TYPES.data, chunk);
        callback();
      },
      destroy(error, callback) {
        sendFrame(FRAME_TYPES.close);
        callback(error);
      },
    });
    this.channelById.set(channelId, channel);
    sendFrame(FRAME_TYPES[target], Buffer.from(argument));
    return channel;
  }

  private readFrames(chunk: Buffer) {
    let bytes = Buffer.concat([this.pendingBytes, chunk]);
    while (bytes.length >= HEADER_LENGTH) {
      const [type, channelId] = bytes;
      const frameLength = HEADER_LENGTH + bytes.readUInt16LE(2);
      if (bytes.length < frameLength) break;
      const channel = this.channelById.get(channelId);
      // An id is reused only after the agent has confirmed the close.
      if (type === FRAME_TYPES.close) this.channelById.delete(channelId);
      channel?.push(type === FRAME_TYPES.close ? null : bytes.subarray(HEADER_LENGTH, frameLength));
      bytes = bytes.subarray(frameLength);
    }
    this.pendingBytes = bytes;
  }
}
