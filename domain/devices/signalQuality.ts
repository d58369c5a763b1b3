type SignalQuality = 'strong' | 'good' | 'fair' | 'weak';

/** WiFi is reliable down to about -67 dBm, and drops connections below about -80 dBm. */
export function getSignalQuality(rssiDbm: number): SignalQuality {
  if (rssiDbm >= -55) return 'strong';
  if (rssiDbm >= -67) return 'good';
  return rssiDbm >= -80 ? 'fair' : 'weak';
}
