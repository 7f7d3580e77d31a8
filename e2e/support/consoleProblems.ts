import type { Page } from 'playwright-core';

/** Messages that are about the browser or a library's web build, and that a phone does not log. */
const IGNORED_PATTERNS = [
  // Chromium logs every failed request, also one that the app handles.
  /^Failed to load resource/,
  /^props\.pointerEvents is deprecated/,
  /^"(shadow|textShadow)\*" style props are deprecated/,
  /^Animated: `useNativeDriver` is not supported/,
  /^TouchableWithoutFeedback is deprecated/,
  // @gorhom/bottom-sheet looks for a native handle of each text field.
  /^could not find scrollable ref/,
];

/** Returns an array that gains every console error, console warning and uncaught exception. */
export function collectConsoleProblems(page: Page): string[] {
  const problems: string[] = [];
  page.on('pageerror', (error) => problems.push(error.stack ?? error.message));
  page.on('console', (message) => {
    const text = message.text();
    const isProblem = message.type() === 'error' || message.type() === 'warning';
    if (isProblem && !IGNORED_PATTERNS.some((pattern) => pattern.test(text))) {
      problems.push(text);
    }
  });
  return problems;
}
