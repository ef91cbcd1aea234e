import { MAX_PACKING_ITEM_COUNT, packingItemTextSchema } from './packing-schemas';

export const PACKING_LIMIT_MESSAGE = `Limit of ${MAX_PACKING_ITEM_COUNT} items. Delete one, or start another list.`;

/** The bullet, number or checkbox that a notes app puts before a list item. "2 towels" and "1.5 L bottle" have none. */
const LIST_MARKER_PATTERN = /^(?:(?:[-–*]|\d{1,3}[.)])(?:\s+|$)|[•◦▪☐☑✓]\s*)?(?:\[[ xX]?\]\s*)?/;

export interface ParsedPackingDraft {
  acceptedTexts: string[];
  /** The lines that cannot be added. They stay in the input. */
  rejectedText: string;
  /** Why the first rejected line was rejected. */
  errorMessage?: string;
}

export function formatItemCount(itemCount: number): string {
  return itemCount === 1 ? '1 item' : `${itemCount} items`;
}

/** Returns the non-blank lines of `draftText`, without list markers. */
export function splitPackingDraft(draftText: string): string[] {
  return draftText
    .split(/[\r\n\u2028\u2029]/)
    .map((line) => line.trim().replace(LIST_MARKER_PATTERN, ''))
    .filter((line) => line !== '');
}

/** Converts typed or pasted text to one item per line, for a list that already has `itemCount` items. */
export function parsePackingDraft(draftText: string, itemCount: number): ParsedPackingDraft {
  const acceptedTexts: string[] = [];
  const rejections: { line: string; message?: string }[] = [];

  for (const line of splitPackingDraft(draftText)) {
    const result = packingItemTextSchema.safeParse(line);
    if (itemCount + acceptedTexts.length >= MAX_PACKING_ITEM_COUNT) {
      rejections.push({ line, message: PACKING_LIMIT_MESSAGE });
    } else if (result.success) {
      acceptedTexts.push(result.data);
    } else {
      rejections.push({ line, message: result.error.issues[0]?.message });
    }
  }

  return {
    acceptedTexts,
    rejectedText: rejections.map(({ line }) => line).join('\n'),
    errorMessage: rejections[0]?.message,
  };
}
