import { BackHandler, TextInput } from 'react-native';

/** A browser scrolls a clipping view to reveal the focused element, which would shift a sheet. */
function resetClippedScroll({ target }: Event): void {
  // Assigning scrollTop also stops a horizontal scroll, so an unshifted view is left alone.
  if (
    target instanceof HTMLElement &&
    target.scrollTop > 0 &&
    getComputedStyle(target).overflowY === 'hidden'
  ) {
    target.scrollTop = 0;
  }
}

/** Closes the gaps between react-native-web and a phone that the app's own code would meet. */
export function emulateNativeBehavior(): void {
  // react-native-web has this method only under its former name.
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
  // As on iOS, the listener is never called. react-native-web logs an error instead.
  Object.assign(BackHandler, { addEventListener: () => ({ remove: () => undefined }) });
  document.addEventListener('scroll', resetClippedScroll, { capture: true });
  // A phone draws no focus ring of its own around a field.
  document.head.insertAdjacentHTML('beforeend', '<style>input, textarea { outline: none }</style>');
}
