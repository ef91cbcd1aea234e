import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './render-app';

/** Emits the event that ends a drag. The write's query refresh is still pending when this returns. */
export function dropRow(fromIndex: number, toIndex: number) {
  fireEvent(screen.getByTestId('reorderable-rows'), 'reorder', { from: fromIndex, to: toIndex });
}

export async function runAccessibilityAction(label: string | RegExp, actionName: string) {
  fireEvent(screen.getByLabelText(label), 'accessibilityAction', { nativeEvent: { actionName } });
  await advanceTime(50);
}
