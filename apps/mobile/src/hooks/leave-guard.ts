import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../design/dialog';
import { useLanguage } from './language';

/** Asks before a screen with unsaved input is left. Returns the way back for after a save, which does not ask. */
export function useLeaveGuard(unsaved: boolean): () => void {
  const { t } = useLanguage();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const saved = useRef(false);

  usePreventRemove(unsaved, ({ data }) => {
    if (saved.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title: t('common.discardQuestion'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      tone: 'danger',
    }).then((discard) => {
      if (discard) navigation.dispatch(data.action);
    });
  });

  return () => {
    saved.current = true;
    navigation.goBack();
  };
}
