import { useEffect, useState } from 'react';
import { SCAN_MS } from '@/constants/timings';
import type { LinkFault } from '@/domain/faults';
import { scanForUnits } from '@/store/thunks/connection';
import type { ScanHit } from '@/unit/UnitLink';
import { useAppDispatch } from './useAppStore';

/** Radio readings jitter by a few dB many times a second, which is not worth a render. */
const NOTABLE_DB = 4;

export interface UnitScan {
  units: ScanHit[];
  endsAt: number;
  running: boolean;
  fault: LinkFault | null;
}

/** A new unit goes in by signal strength. After that its row stays put, under the user's finger. */
function withHit(units: ScanHit[], hit: ScanHit): ScanHit[] {
  const known = units.find(({ deviceId }) => deviceId === hit.deviceId);
  if (!known) {
    const weaker = units.findIndex(({ rssi }) => rssi < hit.rssi);
    return weaker === -1
      ? [...units, hit]
      : [...units.slice(0, weaker), hit, ...units.slice(weaker)];
  }
  const name = hit.name ?? known.name;
  if (name === known.name && Math.abs(known.rssi - hit.rssi) < NOTABLE_DB) return units;
  return units.map((unit) => (unit === known ? { ...hit, name } : unit));
}

/** Scans once, from when the component mounts. */
export function useUnitScan(): UnitScan {
  const dispatch = useAppDispatch();
  const [endsAt] = useState(() => Date.now() + SCAN_MS);
  const [units, setUnits] = useState<ScanHit[]>([]);
  const [end, setEnd] = useState<{ fault: LinkFault | null } | null>(null);
  const running = end === null;

  useEffect(() => {
    if (!running) return;
    const timer = setTimeout(() => setEnd({ fault: null }), SCAN_MS);
    const stopScan = dispatch(
      scanForUnits(
        (hit) => setUnits((before) => withHit(before, hit)),
        (fault) => setEnd({ fault }),
      ),
    );
    return () => {
      clearTimeout(timer);
      stopScan();
    };
  }, [dispatch, running]);

  return { units, endsAt, running, fault: end?.fault ?? null };
}
