// The sheet library's own input throws in a browser.
export { TextInput as SheetTextInput } from 'react-native';
