import { useState } from 'react';

import type { EpochMs } from '@/domain/time';
import { useCallable } from '@/hooks/useCallable';

export interface IssuedCode {
  deviceId: string;
  pairingCode: string;
  /** 0 for a new device, which has no earlier code. */
  issuedAt: EpochMs;
}

interface PairingCodeActions {
  issuedCode: IssuedCode | null;
  createDevice: (greenhouseId: string, name: string) => Promise<void>;
  renewCode: (deviceId: string) => Promise<void>;
}

/** The server stores only a hash of the code, so the code lasts as long as the calling screen. */
export function usePairingCode(): PairingCodeActions {
  const creation = useCallable('createDevice');
  const renewal = useCallable('renewPairingCode');
  const [issuedCode, setIssuedCode] = useState<IssuedCode | null>(null);

  async function createDevice(greenhouseId: string, name: string): Promise<void> {
    const result = await creation.call({ greenhouseId, name });
    if (result.status === 'success') setIssuedCode({ ...result.output, issuedAt: 0 });
  }

  async function renewCode(deviceId: string): Promise<void> {
    const result = await renewal.call({ deviceId });
    if (result.status !== 'success') return;
    const { pairingCode, issuedAt } = result.output;
    setIssuedCode({ deviceId, pairingCode, issuedAt: Date.parse(issuedAt) });
  }

  return { issuedCode, createDevice, renewCode };
}
