import { z } from 'zod';

import { nameSchema } from '../../src/core/beacon/fields';
import { UserError } from '../../src/core/common/errors';
import { DEVICE_KINDS, type DeviceKind } from '../system/deviceKinds';

export interface DeviceIdentity {
  readonly name: string;
  readonly kind: DeviceKind;
}

const identitySchema = z.object({ name: nameSchema, kind: z.enum(DEVICE_KINDS) });

export function formatDeviceQuery({ name, kind }: DeviceIdentity): string {
  return `?${new URLSearchParams({ device: name, kind })}`;
}

/**
 * Returns the device of this window, or null for the lab page. The router drops the query, so it is
 * kept in `window.name`, which survives a reload and, unlike sessionStorage, is separate per frame.
 */
export function resolveDeviceIdentity(): DeviceIdentity | null {
  // The app redirects away from "/", so a visit to it is never the reload of a device.
  const isLabAddress = location.pathname === '/' && !window.frameElement;
  if (isLabAddress || new URLSearchParams(location.search).has('device')) {
    window.name = location.search;
  }

  const query = new URLSearchParams(window.name);
  if (!query.has('device')) return null;
  const input = { name: query.get('device'), kind: query.get('kind') ?? 'android' };
  const { data: identity } = identitySchema.safeParse(input);
  if (identity) return identity;
  throw new UserError('This address does not name a device', {
    detail: `Use /?device=NAME&kind=KIND, where KIND is one of ${DEVICE_KINDS.join(', ')}.`,
  });
}
