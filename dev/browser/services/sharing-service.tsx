import type { PickedFile, SharedFile, SharingService } from '@airport/app/src/platform/platform-services';

import { showOverlay } from '../overlays/show-overlay';

function downloadFile({ fileName, mimeType, contents }: SharedFile): void {
  const anchor = document.createElement('a');
  anchor.href = URL.createObjectURL(new Blob([contents], { type: mimeType }));
  anchor.download = fileName;
  anchor.click();
  URL.revokeObjectURL(anchor.href);
}

function pickFile(): Promise<PickedFile | null> {
  const input = document.createElement('input');
  input.type = 'file';
  return new Promise((resolve) => {
    input.addEventListener('cancel', () => resolve(null));
    input.addEventListener('change', () => {
      const file = input.files?.[0];
      resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
    });
    input.click();
  });
}

export const sharingService: SharingService = {
  async shareText(text) {
    const isConfirmed = await showOverlay({
      variant: 'sheet',
      title: 'Share',
      cancelLabel: 'Close',
      confirmLabel: 'Copy',
      children: <pre>{text}</pre>,
    });
    if (isConfirmed) {
      await navigator.clipboard.writeText(text);
    }
  },

  async shareFile(file) {
    const isConfirmed = await showOverlay({
      variant: 'sheet',
      title: `Share ${file.fileName}`,
      cancelLabel: 'Close',
      confirmLabel: 'Download',
      children: <pre>{file.contents}</pre>,
    });
    if (isConfirmed) {
      downloadFile(file);
    }
  },

  pickFile,

  copyText: (text) => navigator.clipboard.writeText(text),
};
