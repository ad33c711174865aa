// In a browser gestures need no root, so their library can wait for the first sheet or toast.
export { View as GestureRoot } from 'react-native';
