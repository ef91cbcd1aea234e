import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

// React Native loads its components lazily, so with a cold cache Babel runs inside the first test of a file.
const TEST_TIMEOUT_MS = 120_000;
const ASYNC_QUERY_TIMEOUT_MS = 10_000;

jest.setTimeout(TEST_TIMEOUT_MS);
configure({ asyncUtilTimeout: ASYNC_QUERY_TIMEOUT_MS });
setUpTests();

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual<object>('react-native-keyboard-controller/jest'),
);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual<{ default: object }>('react-native-safe-area-context/jest/mock').default,
);

// Jest resolves the CommonJS build, whose renamed `Gesture` import the worklets plugin does not recognize, so some
// callbacks would not become worklets. Metro resolves this source.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.requireActual<object>('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual<object>('@gorhom/bottom-sheet/mock'),
}));

// Reporting the fonts as loaded lets the first render show content.
jest.mock('expo-font', () => ({
  ...jest.requireActual<object>('expo-font'),
  useFonts: () => [true, null],
}));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual<object>('expo-haptics'),
  impactAsync: jest.fn(() => Promise.resolve()),
  notificationAsync: jest.fn(() => Promise.resolve()),
  selectionAsync: jest.fn(() => Promise.resolve()),
}));

// The vendor's mock leaves the bytes at zero, which would make all generated ids equal.
jest.mock('expo-crypto', () => {
  const { webcrypto } = jest.requireActual<{ webcrypto: Crypto }>('node:crypto');
  return {
    getRandomBytes: (byteCount: number) => webcrypto.getRandomValues(new Uint8Array(byteCount)),
    getRandomValues: (array: Uint8Array<ArrayBuffer>) => webcrypto.getRandomValues(array),
    randomUUID: () => webcrypto.randomUUID(),
  };
});

// React Native's mock never reports a dismissal, which iOS does once the modal has closed.
jest.mock('react-native/Libraries/Modal/Modal', () => {
  const { createElement, useEffect } = jest.requireActual<typeof import('react')>('react');
  function Modal(props: import('react-native').ModalProps) {
    const { visible = true, onDismiss } = props;
    useEffect(() => {
      if (!visible) onDismiss?.();
    }, [visible, onDismiss]);
    return visible ? createElement('Modal', { ...props, accessibilityViewIsModal: true }) : null;
  }
  return { __esModule: true, default: Modal };
});
