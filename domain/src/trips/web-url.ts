import { z } from 'zod';

const SCHEME_PATTERN = /^[a-z][a-z0-9+-]*:/i;
/** React Native's `URL` accepts almost any text, so the host is matched here. */
const WEB_URL_PATTERN = /^https?:\/\/([^\s/?#:]+)(?::\d+)?(?:[/?#]\S*)?$/i;

export function isWebUrl(text: string): boolean {
  const hostname = WEB_URL_PATTERN.exec(text)?.[1];
  return hostname !== undefined && z.regexes.domain.test(hostname);
}

/** Returns the http(s) URL for typed text, where `aa.com/checkin` means https, or null for anything else. */
export function parseWebUrl(text: string): string | null {
  const trimmedText = text.trim();
  // Android matches a scheme only in lower case.
  const url = SCHEME_PATTERN.test(trimmedText)
    ? trimmedText.replace(SCHEME_PATTERN, (scheme) => scheme.toLowerCase())
    : `https://${trimmedText}`;
  return isWebUrl(url) ? url : null;
}
