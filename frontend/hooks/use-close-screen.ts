import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';

/**
 * Returns a function that removes this screen and no other, wherever the user went while a request
 * ran. It is not a back action, so `useBackInterceptor` lets it through.
 */
export function useCloseScreen(): () => void {
  const navigation = useNavigation();
  const { key } = useRoute();
  return () =>
    navigation.dispatch((state) => {
      const routes = state.routes.filter((route) => route.key !== key);
      return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
    });
}
