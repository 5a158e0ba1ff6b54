import { makeObservable, observableRef } from 'mobx';

import type { FixedBeaconState } from '../protocol';
import type { Air } from './Air';
import type { Position } from './floor';
import { summarizePayloads, type PastedPayload } from './payloadText';

/** Hardware on the floor that transmits the same payloads until it is removed. */
export class FixedBeacon {
  readonly name: string;
  readonly powerOff: () => void;
  position: Position;
  private readonly summary: string;

  constructor(air: Air, name: string, position: Position, payloads: readonly PastedPayload[]) {
    this.name = name;
    this.position = position;
    this.summary = summarizePayloads(payloads);
    makeObservable(this, { position: observableRef });
    this.powerOff = air.addTransmitter(
      this,
      payloads.map(({ data }) => data),
    );
  }

  getState(): FixedBeaconState {
    return { name: this.name, position: this.position, summary: this.summary };
  }
}
