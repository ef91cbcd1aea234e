import { useNavigation, usePreventRemove } from '@react-navigation/native';

import { usePlatformServices } from '../../platform/platform-context';

/** Asks before the screen closes while the add field holds text. */
export function useDiscardConfirmation(hasDraft: boolean): void {
  const navigation = useNavigation();
  const { dialogs } = usePlatformServices();

  usePreventRemove(hasDraft, async ({ data }) => {
    const isConfirmed = await dialogs.requestConfirmation({
      title: 'Discard what you typed?',
      message: 'It hasn’t been added to the list.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep typing',
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
