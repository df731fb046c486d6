import type { Point, TaskFile } from '@emt/domain';
import { useState } from 'react';
import { showToast, useConfirm } from '../../design';
import { useLanguage, usePlatform } from '../../hooks';

export interface Sighting extends Point {
  atMs: number;
}

/** Where a person last checked in or out. The app never takes a position by itself at any other time. */
export function lastFixOf(files: readonly TaskFile[], employeeId: string): Sighting | undefined {
  const sighting = (at: string | null, lat: number | null, lng: number | null): Sighting[] =>
    at === null || lat === null || lng === null ? [] : [{ atMs: Date.parse(at), lat, lng }];
  return files
    .flatMap((file) => file.visits.filter((visit) => visit.by === employeeId))
    .flatMap((visit) => [
      ...sighting(visit.arriveAt, visit.arriveLat, visit.arriveLng),
      ...sighting(visit.departAt, visit.departLat, visit.departLng),
    ])
    .sort((a, b) => b.atMs - a.atMs)[0];
}

/** "Locate me" takes a position only to show it. It is never stored or sent. */
export function useLocate(onFound: (sighting: Sighting) => void): {
  onPress: () => Promise<void>;
  busy: boolean;
} {
  const { locator, openSettings } = usePlatform();
  const { t } = useLanguage();
  const confirm = useConfirm();
  const [busy, setBusy] = useState(false);

  async function locate(): Promise<void> {
    if ((await locator.requestPermission()) !== 'granted') {
      const title = t('map.locationOff');
      if (!openSettings) showToast({ tone: 'caution', title, detail: t('map.allowInBrowser') });
      else if (await confirm({ title, confirmLabel: t('map.openSettings') })) await openSettings();
      return;
    }
    const fix = await locator.sample();
    if (fix) onFound({ lat: fix.lat, lng: fix.lng, atMs: Date.now() });
    else showToast({ tone: 'caution', title: t('map.noFix'), detail: t('map.noFixDetail') });
  }

  return {
    busy,
    onPress() {
      setBusy(true);
      return locate().finally(() => setBusy(false));
    },
  };
}
