import { render } from '@testing-library/react-native';

import { IconButton } from '../IconButton.js';

test('a control without an accessibility label does not render', () => {
  expect(() => render(<IconButton icon="home" />)).toThrow('requires a non-empty `label`');
});
