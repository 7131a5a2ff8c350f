import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../overlay/useConfirm';

/**
 * Asks before the screen closes with unsaved changes, whether by button, gesture or Android's back.
 * `isCompleted` is a ref because a save closes the screen before the next render.
 */
export function useDiscardGuard(hasChanges: boolean, isCompleted: RefObject<boolean>): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasChanges, ({ data }) => {
    if (isCompleted.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirm({
      title: t('common.discard.title'),
      message: t('common.discard.message'),
      confirmLabel: t('common.discard.confirm'),
      cancelLabel: t('common.discard.cancel'),
      isDestructive: true,
    }).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
