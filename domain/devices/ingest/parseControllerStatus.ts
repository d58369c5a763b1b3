import { RELAY_CHANNELS } from '../../control/limits';
import type { SwitchState } from '../../control/types';
import { isBetween } from '../../isBetween';
import { isJsonObject } from './isJsonObject';
import { parseNumber } from './parseNumber';
import { createWarning, truncateText, type FieldWarning } from './warnings';

/** Firestore cannot store the unpaired surrogates of `\p{Cs}`. */
const SSID_PATTERN = /^[^\p{Cc}\p{Cs}]{1,32}$/u;
const CHANNEL_KEYS = RELAY_CHANNELS.map(String);
/** WiFi chips report 0 or a positive number when they are not connected. */
const RSSI_RANGE_DBM = { min: -127, max: -1 };

/** A field is null when it is absent or invalid. */
export interface ControllerStatus {
  ssid: string | null;
  rssi: number | null;
  /** Keyed by channel. */
  relayStates: Record<string, SwitchState> | null;
}

interface ParsedField<Value> {
  value: Value | null;
  warnings: FieldWarning[];
}

function ignoreField(field: string, value: unknown, problem: string): ParsedField<never> {
  const isAbsent = value === undefined || value === null;
  return {
    value: null,
    warnings: isAbsent ? [] : [createWarning(field, value, `${problem}; ignored`)],
  };
}

function parseSsid(value: unknown): ParsedField<string> {
  if (typeof value === 'string' && SSID_PATTERN.test(value)) return { value, warnings: [] };
  return ignoreField('ssid', value, 'is not a string of 1 to 32 printable characters');
}

function parseRssi(value: unknown): ParsedField<number> {
  const { min, max } = RSSI_RANGE_DBM;
  const rssi = parseNumber(value);
  if (rssi !== null && isBetween(rssi, RSSI_RANGE_DBM)) {
    return { value: Math.round(rssi), warnings: [] };
  }
  return ignoreField('rssi', value, `is not a number from ${min} to ${max}`);
}

/** Numbers and booleans are not accepted, because many relay boards are on at logic level 0. */
function parseRelayStates(value: unknown): ParsedField<Record<string, SwitchState>> {
  if (!isJsonObject(value)) {
    return ignoreField('relayStates', value, 'is not an object such as {"1":"on"}');
  }
  const relayStates: Record<string, SwitchState> = {};
  const warnings: FieldWarning[] = [];
  for (const [channel, receivedState] of Object.entries(value)) {
    const state = typeof receivedState === 'string' ? receivedState.trim().toLowerCase() : null;
    if (CHANNEL_KEYS.includes(channel) && (state === 'on' || state === 'off')) {
      relayStates[channel] = state;
    } else {
      const problem = 'is not "on" or "off" for a channel from 1 to 8; ignored';
      warnings.push(createWarning(`relayStates.${truncateText(channel)}`, receivedState, problem));
    }
  }
  return { value: relayStates, warnings };
}

export function parseControllerStatus(fields: Record<string, unknown>): {
  status: ControllerStatus;
  warnings: FieldWarning[];
} {
  const ssid = parseSsid(fields.ssid);
  const rssi = parseRssi(fields.rssi);
  const relayStates = parseRelayStates(fields.relayStates);
  return {
    status: { ssid: ssid.value, rssi: rssi.value, relayStates: relayStates.value },
    warnings: [...ssid.warnings, ...rssi.warnings, ...relayStates.warnings],
  };
}
