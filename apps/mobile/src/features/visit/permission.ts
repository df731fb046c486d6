import { useConfirm } from '../../design';
import { useLanguage, usePlatform } from '../../hooks';

type Sense = 'locator' | 'camera';

/** Why the app asks, and in a browser, which has no link to its settings, where to allow it. */
export function useDenial(sense: Sense): { title: string; detail: string } {
  const { t } = useLanguage();
  const why = t(`permission.${sense}.why`);
  return {
    title: t(`permission.${sense}`),
    detail: usePlatform().openSettings ? why : `${why} ${t('permission.inBrowser')}`,
  };
}

/** Resolves with whether the permission is held. A refusal is explained, with the way to the settings. */
export function useAskPermission(sense: Sense): () => Promise<boolean> {
  const platform = usePlatform();
  const { t } = useLanguage();
  const confirm = useConfirm();
  const { title, detail } = useDenial(sense);
  const { openSettings } = platform;

  return async () => {
    while ((await platform[sense].requestPermission()) !== 'granted') {
      const confirmLabel = t(openSettings ? 'map.openSettings' : 'common.retry');
      if (!(await confirm({ title, message: detail, confirmLabel, cancelLabel: t('common.close') })))
        return false;
      if (openSettings) return openSettings().then(() => false);
    }
    return true;
  };
}
