import type { Duplex } from 'node:stream';

import { CAPABILITIES_BY_OPCODE } from './controllerCapabilities';

// Packet types, opcodes and layouts: Bluetooth Core Specification, volume 4, parts A and E.
const COMMAND_PACKET = 0x01;
const EVENT_PACKET = 0x04;
const INQUIRY_COMPLETE_EVENT = 0x01;
const COMMAND_COMPLETE_EVENT = 0x0e;
const COMMAND_STATUS_EVENT = 0x0f;
const LE_META_EVENT = 0x3e;
const ADVERTISING_REPORT_SUBEVENT = 0x02;
const STATUS_SUCCESS = 0x00;
const COMMAND_CREDIT_COUNT = 1;
const INTERVAL_UNIT_MS = 0.625;
const INQUIRY_UNIT_MS = 1_280;
/** Asks /dev/vhci for a new primary controller. */
const CREATE_CONTROLLER_PACKET = Buffer.from([0xff, 0x00]);

const OPCODES = {
  inquiry: 0x0401,
  cancelInquiry: 0x0402,
  reset: 0x0c03,
  readAddress: 0x1009,
  setRandomAddress: 0x2005,
  setAdvertisingParameters: 0x2006,
  setAdvertisingData: 0x2008,
  setAdvertisingEnable: 0x200a,
  setScanEnable: 0x200c,
};

export const NON_CONNECTABLE_ADVERTISEMENT = 0x03;

export interface Transmission {
  readonly advertisingType: number;
  readonly isRandomAddress: boolean;
  readonly address: Buffer;
  readonly data: Buffer;
}

/** The controller below the guest's kernel. It obeys the interval and the duplicate filter. */
export class VirtualController {
  private readonly channel: Duplex;
  private readonly publicAddress: Buffer;
  private readonly onTransmit: (transmission: Transmission) => void;
  private readonly reportedAddresses = new Set<string>();
  private randomAddress = Buffer.alloc(6);
  private advertisingData = Buffer.alloc(0);
  private parameters = { intervalMs: 1_280, advertisingType: 0, isRandomAddress: false };
  private advertisingTimer: NodeJS.Timeout | undefined;
  private inquiryTimer: NodeJS.Timeout | undefined;
  private isFilteringDuplicates = false;
  isScanning = false;

  constructor(channel: Duplex, index: number, onTransmit: (transmission: Transmission) => void) {
    this.channel = channel;
    this.publicAddress = Buffer.from([index + 1, 0x53, 0x00, 0x5e, 0x00, 0x00]);
    this.onTransmit = onTransmit;
    channel.on('data', (packet: Buffer) => {
      if (packet[0] !== COMMAND_PACKET) return;
      const opcode = packet.readUInt16LE(1);
      const result = this.runCommand(opcode, packet.subarray(4)) ?? [];
      const header = [COMMAND_CREDIT_COUNT, ...packet.subarray(1, 3)];
      if (opcode === OPCODES.inquiry) {
        this.sendEvent(COMMAND_STATUS_EVENT, [STATUS_SUCCESS, ...header]);
      } else {
        this.sendEvent(COMMAND_COMPLETE_EVENT, [...header, STATUS_SUCCESS, ...result]);
      }
    });
    channel.write(CREATE_CONTROLLER_PACKET);
  }

  get isAdvertising() {
    return this.advertisingTimer !== undefined;
  }

  receive({ advertisingType, isRandomAddress, address, data }: Transmission, rssi: number) {
    const addressKey = address.toString('hex');
    const isFiltered = this.isFilteringDuplicates && this.reportedAddresses.has(addressKey);
    if (!this.isScanning || isFiltered) return;
    this.reportedAddresses.add(addressKey);
    const reportCount = 1;
    const report = [
      advertisingType,
      Number(isRandomAddress),
      ...address,
      data.length,
      ...data,
      rssi,
    ];
    this.sendEvent(LE_META_EVENT, [ADVERTISING_REPORT_SUBEVENT, reportCount, ...report]);
  }

  reset() {
    clearTimeout(this.inquiryTimer);
    this.setAdvertising(false);
    this.isScanning = false;
  }

  unplug() {
    this.reset();
    this.channel.destroy();
  }

  private runCommand(opcode: number, parameters: Buffer) {
    switch (opcode) {
      case OPCODES.readAddress:
        return this.publicAddress;
      case OPCODES.inquiry:
        this.inquiryTimer = setTimeout(
          () => this.sendEvent(INQUIRY_COMPLETE_EVENT, [STATUS_SUCCESS]),
          parameters[3] * INQUIRY_UNIT_MS,
        );
        break;
      case OPCODES.cancelInquiry:
        clearTimeout(this.inquiryTimer);
        break;
      case OPCODES.reset:
        this.reset();
        break;
      case OPCODES.setRandomAddress:
        this.randomAddress = parameters;
        break;
      case OPCODES.setAdvertisingParameters:
        this.parameters = {
          intervalMs: parameters.readUInt16LE(0) * INTERVAL_UNIT_MS,
          advertisingType: parameters[4],
          isRandomAddress: parameters[5] === 1,
        };
        break;
      case OPCODES.setAdvertisingData:
        this.advertisingData = parameters.subarray(1, 1 + parameters[0]);
        break;
      case OPCODES.setAdvertisingEnable:
        this.setAdvertising(parameters[0] === 1);
        break;
      case OPCODES.setScanEnable:
        this.isScanning = parameters[0] === 1;
        this.isFilteringDuplicates = parameters[1] === 1;
        this.reportedAddresses.clear();
        break;
    }
    return CAPABILITIES_BY_OPCODE[opcode];
  }

  private setAdvertising(isEnabled: boolean) {
    clearTimeout(this.advertisingTimer);
    this.advertisingTimer = isEnabled ? setTimeout(() => this.transmit()) : undefined;
  }

  private transmit() {
    const { intervalMs, advertisingType, isRandomAddress } = this.parameters;
    const address = isRandomAddress ? this.randomAddress : this.publicAddress;
    this.advertisingTimer = setTimeout(() => this.transmit(), intervalMs);
    this.onTransmit({ advertisingType, isRandomAddress, address, data: this.advertisingData });
  }

  private sendEvent(eventCode: number, parameters: number[]) {
    this.channel.write(Buffer.from([EVENT_PACKET, eventCode, parameters.length, ...parameters]));
  }
}
