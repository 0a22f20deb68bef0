import { render, screen } from '@testing-library/react-native';
import ThemedText from './ThemedText';

test('aria-live makes the text an Android live region', () => {
  render(<ThemedText aria-live="polite">Enter a price</ThemedText>);

  expect(screen.getByText('Enter a price')).toHaveProp('accessibilityLiveRegion', 'polite');
});
