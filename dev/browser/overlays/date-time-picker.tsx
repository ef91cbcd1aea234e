import type { DateTimePickerProps } from '@airport/app/src/platform/platform-components';
import { type ReactElement, useState } from 'react';
import { createPortal } from 'react-dom';

import { Overlay } from './overlay';

/** The browser's locale, not `use24h`, selects the clock format of a time input. */
export function DateTimePicker(props: DateTimePickerProps): ReactElement {
  const { mode, title, value, minimumDate, onConfirm, onCancel } = props;
  const [draftValue, setDraftValue] = useState(value);

  return createPortal(
    <Overlay
      variant="sheet"
      title={title}
      cancelLabel="Cancel"
      confirmLabel="Done"
      onClose={(isConfirmed) => (isConfirmed ? onConfirm(draftValue) : onCancel())}
    >
      <input
        required
        type={mode}
        aria-label={title}
        data-testid="date-time-input"
        min={mode === 'date' ? minimumDate : undefined}
        value={draftValue}
        onChange={(event) => setDraftValue(event.target.value)}
      />
    </Overlay>,
    document.body,
  );
}
