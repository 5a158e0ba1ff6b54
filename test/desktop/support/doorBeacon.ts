import { LOBBY_UUID } from '../../support/testPlatform';

export const DOOR_ARGUMENTS = ['--uuid', LOBBY_UUID, '--major', '1', '--minor', '7'];

/** The manufacturer element of an iBeacon with `LOBBY_UUID`, up to the major. */
export const LOBBY_ELEMENT_PREFIX = '1aff4c000215e2c56db5dffb48d2b060d0f5a71096e0';
/** Service data for 0xFEAA: an Eddystone frame with the URL https://example.com. */
export const EDDYSTONE_ELEMENT = '0e16aafe10ee036578616d706c6507';
