import { useNavigation } from '@react-navigation/native';
import { useRuntime } from '../context/RuntimeContext.js';

/** Returns a function that confirms a save with `message` and leaves the screen. */
export function useFinishEditing(message) {
  const navigation = useNavigation();
  const { showNotice } = useRuntime();
  return () => {
    showNotice(message, 'good');
    if (navigation.isFocused()) navigation.goBack();
  };
}
