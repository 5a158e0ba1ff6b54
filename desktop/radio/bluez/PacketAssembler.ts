import type { Packet } from '../../../src/core/radio/Radio';
import { encodeManufacturerElement, encodeServiceElement } from '../advertisingElements';
import type { ObjectUpdate } from './BluezAdapter';
import { unwrapVariants, type VariantEntries } from './SystemBus';

const DEVICE_INTERFACE = 'org.bluez.Device1';
/** A device's path ends in its address, as in "dev_00_11_22_33_44_55". */
const ADDRESS_LENGTH = 17;

function encodeElements<Key>(
  property: unknown,
  encodeElement: (key: Key, data: Uint8Array) => Buffer,
): Buffer[] {
  const dataByKey = unwrapVariants((property ?? []) as VariantEntries<Key>);
  return Array.from(dataByKey, ([key, data]) => encodeElement(key, data as Buffer));
}

/**
 * Turns BlueZ's device updates into packets. With `DuplicateData`, BlueZ signals the payload of
 * every report but the RSSI only when it changes. So the RSSI is retained, and a payload never is.
 */
export class PacketAssembler {
  private readonly rssiByPath = new Map<string, number>();

  applyUpdate({ path, interfaceName, properties }: ObjectUpdate): Packet | null {
    if (interfaceName !== DEVICE_INTERFACE) return null;
    if (!properties) {
      this.rssiByPath.delete(path);
      return null;
    }

    const values = unwrapVariants(properties);
    const rssi = (values.get('RSSI') as number | undefined) ?? this.rssiByPath.get(path);
    if (rssi === undefined) return null;
    this.rssiByPath.set(path, rssi);

    const data = Buffer.concat([
      ...encodeElements(values.get('ManufacturerData'), encodeManufacturerElement),
      ...encodeElements(values.get('ServiceData'), encodeServiceElement),
    ]);
    if (data.length === 0) return null;
    return { data, rssi, address: path.slice(-ADDRESS_LENGTH).replaceAll('_', ':') };
  }
}
