import './overlay.css';

import { darkColors, lightColors } from '@airport/app/src/theme/colors';
import { type CSSProperties, type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useColorScheme } from 'react-native';

export interface OverlayProps {
  variant: 'alert' | 'sheet';
  title: string;
  children?: ReactNode;
  cancelLabel?: string;
  confirmLabel: string;
  isDestructive?: boolean;
  onClose: (isConfirmed: boolean) => void;
}

function useColorVariables(): CSSProperties {
  const colors = useColorScheme() === 'dark' ? darkColors : lightColors;
  return {
    '--surface': colors.surface,
    '--surface-muted': colors.surfaceMuted,
    '--text': colors.text,
    '--text-secondary': colors.textSecondary,
    '--accent': colors.accent,
    '--on-accent': colors.onAccent,
    '--danger': colors.danger,
    '--danger-soft': colors.dangerSoft,
  } as CSSProperties;
}

/** Stands in for system alerts and sheets. A modal `<dialog>` is drawn above the app's own modals, as they are. */
export function Overlay(props: OverlayProps): ReactElement {
  const { variant, title, children, cancelLabel, confirmLabel, isDestructive, onClose } = props;
  const dialogRef = useRef<HTMLDialogElement>(null);
  const colorVariables = useColorVariables();

  useEffect(() => dialogRef.current?.showModal(), []);

  return (
    <dialog
      ref={dialogRef}
      role={variant === 'alert' ? 'alertdialog' : 'dialog'}
      aria-label={title}
      className={`overlay overlay-${variant}`}
      style={colorVariables}
      onCancel={() => onClose(false)}
      onClick={(event) => event.stopPropagation()}
    >
      <form
        onSubmit={(event) => {
          event.preventDefault();
          onClose(true);
        }}
      >
        <h2>{title}</h2>
        {children}
        <footer>
          {cancelLabel && (
            <button type="button" onClick={() => onClose(false)}>
              {cancelLabel}
            </button>
          )}
          <button type="submit" className={isDestructive ? 'overlay-destructive' : 'overlay-primary'}>
            {confirmLabel}
          </button>
        </footer>
      </form>
    </dialog>
  );
}
