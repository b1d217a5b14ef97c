import { useNavigation } from '@react-navigation/native';

/** The returned function is a no-op when the user has already left, as during a slow action. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused() && navigation.canGoBack()) {
      navigation.goBack();
    }
  };
}
