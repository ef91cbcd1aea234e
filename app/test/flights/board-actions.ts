import type { Flight } from '@airport/domain/flights';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createFakeApiClient } from '../fakes/fake-api-client';
import { advanceTime, openTab, renderApp } from '../render-app';

export async function renderBoard(flights: Flight[], options: Parameters<typeof renderApp>[0] = {}) {
  const app = await renderApp({ apiClient: createFakeApiClient({ flights }), ...options });
  await openTab('Flights');
  return app;
}

export async function openFirstFlight() {
  fireEvent.press(screen.getAllByTestId('flight-row')[0]);
  await advanceTime(50);
}

/** Returns the sentence that a screen reader speaks for each visible row. */
export function getRowLabels(): string[] {
  return screen.queryAllByTestId('flight-row').map((row) => row.props.accessibilityLabel);
}

export async function pullToRefresh() {
  await act(async () => screen.UNSAFE_getByProps({ refreshing: false }).props.onRefresh());
  await advanceTime(50);
}

export function searchBoard(searchText: string) {
  fireEvent.changeText(screen.getByLabelText('Flight number or city'), searchText);
}
