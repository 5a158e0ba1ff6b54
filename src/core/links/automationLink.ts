import { z } from 'zod';

import {
  identifierTextSchema,
  measuredPowerTextSchema,
  nameSchema,
  uuidSchema,
} from '../beacon/fields';
import { UserError } from '../common/errors';
import { formatInteger, quoteText } from '../common/text';
import type { BeaconInput, GroupInput } from '../library/model';

const MAX_LINK_LENGTH = 2_000;
// React Native's URL class gives no host or path for a custom scheme.
const LINK_PATTERN = /^blebeacon:([^?#]*)\??([^#]*)/i;
/** expo-dev-client opens a development build through the app's own scheme, with this host. */
const DEV_CLIENT_HOST = 'expo-development-client';

const PARAMETER_SCHEMAS = {
  'broadcast/start': z.object({
    uuid: uuidSchema,
    major: identifierTextSchema,
    minor: identifierTextSchema,
    power: measuredPowerTextSchema.optional(),
    label: nameSchema.optional(),
  }),
  'broadcast/stop': z.object({}),
  'scan/start': z.object({
    uuid: z
      .string()
      .transform((list) => list.split(','))
      .pipe(z.array(uuidSchema))
      .optional(),
  }),
  'scan/stop': z.object({}),
  'scenario/start': z.object({ name: nameSchema }),
  'scenario/skip': z.object({}),
  'scenario/stop': z.object({}),
};

type LinkAction = keyof typeof PARAMETER_SCHEMAS;
type ParametersOf<Action extends LinkAction> = z.output<(typeof PARAMETER_SCHEMAS)[Action]>;

export type BroadcastLink = { action: 'broadcast/start' } & ParametersOf<'broadcast/start'>;

export type AutomationLink =
  | BroadcastLink
  | ({ action: 'scan/start' } & ParametersOf<'scan/start'>)
  | ({ action: 'scenario/start' } & ParametersOf<'scenario/start'>)
  | { action: 'broadcast/stop' | 'scan/stop' | 'scenario/skip' | 'scenario/stop' };

function createRejection(detail: string): UserError {
  return new UserError('Not a valid link', { detail });
}

function splitLink(url: string): { path: string; query: string } {
  const [, path = '', query = ''] = LINK_PATTERN.exec(url.trim()) ?? [];
  return { path: path.toLowerCase().split('/').filter(Boolean).join('/'), query };
}

function isLinkAction(path: string): path is LinkAction {
  return Object.keys(PARAMETER_SCHEMAS).includes(path);
}

function decodeComponent(text: string): string {
  try {
    return decodeURIComponent(text.replaceAll('+', ' '));
  } catch {
    throw createRejection(`${quoteText(text)} has a broken % escape. Write a percent sign as %25.`);
  }
}

/** Refuses unknown and repeated names, since a test must not run with a parameter ignored. */
function parseQuery(action: LinkAction, query: string): Record<string, string> {
  const knownNames = Object.keys(PARAMETER_SCHEMAS[action].shape);
  const parameters: Record<string, string> = {};
  for (const pair of query.split('&').filter(Boolean)) {
    const [encodedName = '', ...valueParts] = pair.split('=');
    const name = decodeComponent(encodedName).toLowerCase();
    const value = decodeComponent(valueParts.join('='));
    if (!knownNames.includes(name)) {
      const expectedNames = knownNames.join(', ') || 'none';
      throw createRejection(
        `${quoteText(name)} is not a parameter of ${action}, which takes ${expectedNames}.`,
      );
    }
    if (parameters[name] === undefined) parameters[name] = value;
    else if (action === 'scan/start') parameters[name] += `,${value}`;
    else throw createRejection(`It has ${name} more than once.`);
  }
  return parameters;
}

/** False for another scheme, for a link that only opens the app, and for the dev client's links. */
export function isAutomationLink(url: string): boolean {
  const { path } = splitLink(url);
  return path !== '' && path !== DEV_CLIENT_HOST;
}

/** Throws a `UserError` that names the action or the parameter at fault. */
export function parseLink(url: string): AutomationLink {
  if (url.length > MAX_LINK_LENGTH) {
    throw createRejection(`It is longer than ${formatInteger(MAX_LINK_LENGTH)} characters.`);
  }
  const { path: action, query } = splitLink(url);
  if (!isLinkAction(action)) {
    const actions = Object.keys(PARAMETER_SCHEMAS).join(', ');
    throw createRejection(`${quoteText(action)} is not an action. Use one of ${actions}.`);
  }
  const parameters = parseQuery(action, query);
  const result = PARAMETER_SCHEMAS[action].safeParse(parameters);
  if (result.success) return { action, ...result.data } as AutomationLink;

  const [issue] = result.error.issues as [z.core.$ZodIssue];
  const name = String(issue.path[0]);
  const value = parameters[name];
  throw createRejection(
    value === undefined
      ? `Its ${name} is missing. In a shell, put the link in quotes, or it ends at the first &.`
      : `Its ${name} is ${quoteText(value)}. ${issue.message}.`,
  );
}

/** Also escapes the punctuation that shells interpret and that chat tools drop from a link's end. */
function encodeComponent(text: string): string {
  return encodeURIComponent(text).replace(
    /[!'()*.]/g,
    (character) => `%${character.charCodeAt(0).toString(16).toUpperCase()}`,
  );
}

/** A link holds no local id, so it also works on another device. */
export function formatLink({ action, ...parameters }: AutomationLink): string {
  const query = Object.entries(parameters)
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${encodeComponent(String(value))}`)
    .join('&');
  return `blebeacon://${action}${query && `?${query}`}`;
}

export function createBeaconLink(
  { proximityUuid }: GroupInput,
  beacon: BeaconInput,
): BroadcastLink {
  const { major, minor, measuredPower, label } = beacon;
  return {
    action: 'broadcast/start',
    uuid: proximityUuid,
    major,
    minor,
    power: measuredPower,
    label,
  };
}
