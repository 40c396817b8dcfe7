import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useEffectEvent } from 'react';

/**
 * Calls `onClose` when the screen of an open modal loses focus. A `Modal` is drawn above the
 * navigator, so it would otherwise cover the screen that a push or a link opens.
 */
export function useCloseOnBlur(onClose: () => void, isOpen = true): void {
  // Undefined outside a navigator, where `useNavigation` throws.
  const navigation = use(NavigationContext);
  const closeModal = useEffectEvent(onClose);
  useEffect(() => {
    if (isOpen) return navigation?.addListener('blur', () => closeModal());
  }, [navigation, isOpen]);
}
