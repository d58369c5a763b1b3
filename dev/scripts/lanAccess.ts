import { writeFileSync } from 'node:fs';
import type { NetworkInterfaceInfo } from 'node:os';

import type { Environment } from '../emulators/environments';

const LAN_CONFIG_PATH = 'firebase.lan.json';
const PRIVATE_IPV4_PATTERN = /^(10\.|192\.168\.|172\.(1[6-9]|2\d|3[01])\.)/;
/** WiFi on Linux, then WiFi or Ethernet. Container bridges and VPN tunnels have other names. */
const INTERFACE_NAME_PREFIXES = ['wl', 'en', 'eth'];

/** Chooses the address at which a phone on the same WiFi reaches this computer. */
export function selectLanAddress(
  interfaces: NodeJS.Dict<Pick<NetworkInterfaceInfo, 'address'>[]>,
): string {
  const interfaceNames = Object.keys(interfaces).sort();
  const candidate = INTERFACE_NAME_PREFIXES.flatMap((prefix) =>
    interfaceNames.filter((name) => name.startsWith(prefix)),
  )
    .flatMap((name) => interfaces[name] ?? [])
    .find(({ address }) => PRIVATE_IPV4_PATTERN.test(address));
  if (!candidate) {
    throw new Error(
      '--lan needs a WiFi or Ethernet interface with a private IPv4 address; ' +
        `the interfaces are: ${interfaceNames.join(', ')}`,
    );
  }
  return candidate.address;
}

/** The Firebase CLI reads hosts only from its config file, so this writes a changed copy. */
export function createLanEnvironment(environment: Environment): Environment {
  const config = structuredClone(environment.config);
  for (const emulatorName of ['auth', 'firestore', 'functions'] as const) {
    config.emulators[emulatorName].host = '0.0.0.0';
  }
  writeFileSync(LAN_CONFIG_PATH, JSON.stringify(config));
  return { ...environment, config, configPath: LAN_CONFIG_PATH };
}
