import { render, screen } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Sheet } from './Sheet';

function createSheet(isOpen: boolean) {
  return (
    <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
      <Sheet isOpen={isOpen} onClose={jest.fn()}>
        {null}
      </Sheet>
    </SafeAreaInsetsContext>
  );
}

test('a sheet dismisses the keyboard when it opens, and not before', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss').mockClear();
  render(createSheet(false));
  expect(dismissKeyboard).not.toHaveBeenCalled();

  screen.rerender(createSheet(true));
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});
