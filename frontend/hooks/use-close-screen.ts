import { useNavigation } from '@react-navigation/native';

/** Returns a function that goes back, unless the user left this screen while a request ran. */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.goBack();
  };
}
