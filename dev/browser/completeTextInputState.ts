import { TextInput } from 'react-native';

/** react-native-web has only this method's former name. Text fields in sheets call it on blur. */
export function completeTextInputState(): void {
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
  });
}
