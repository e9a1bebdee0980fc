// A browser keeps the focused field in view by itself.
export { TextInput as SheetAwareInput } from 'react-native';
