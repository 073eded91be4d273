import { useNavigation, usePreventRemove } from '@react-navigation/native';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/**
 * While `isEnabled`, the back button and gesture call `onBack`, which may call `leaveScreen` to
 * let them through. Any other navigation, such as that after a save, goes ahead.
 */
export function useBackInterceptor(
  isEnabled: boolean,
  onBack: (leaveScreen: () => void) => void
): void {
  const navigation = useNavigation();
  usePreventRemove(isEnabled, ({ data: { action } }) => {
    const leaveScreen = (): void => navigation.dispatch(action);
    if (BACK_ACTION_TYPES.includes(action.type)) onBack(leaveScreen);
    else leaveScreen();
  });
}
