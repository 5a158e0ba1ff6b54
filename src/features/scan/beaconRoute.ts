import { useLocalSearchParams, type Href } from 'expo-router';
import { useMemo } from 'react';
import { z } from 'zod';

import { identifierTextSchema, uuidSchema } from '../../core/beacon/fields';
import type { BeaconIdentity } from '../../core/beacon/identity';

const paramsSchema = z.object({
  uuid: uuidSchema,
  major: identifierTextSchema,
  minor: identifierTextSchema,
});

export function getBeaconHref(
  pathname: '/scan/reading' | '/scan/calibrate',
  { uuid, major, minor }: BeaconIdentity,
): Href {
  return { pathname, params: { uuid, major: String(major), minor: String(minor) } };
}

/** Returns null if the route's parameters name no beacon. */
export function parseBeaconParams(params: unknown): BeaconIdentity | null {
  return paramsSchema.safeParse(params).data ?? null;
}

export function useRouteBeacon(): BeaconIdentity | null {
  const { uuid, major, minor } = useLocalSearchParams();
  return useMemo(() => parseBeaconParams({ uuid, major, minor }), [uuid, major, minor]);
}
