import { expect, test } from '@jest/globals';
import { render, screen } from '@testing-library/react-native';
import { Dialog } from '../../app/components/Dialog.js';

function TwoDialogs({ isFirstOpen }) {
  return (
    <>
      <Dialog isOpen={isFirstOpen} title="First" />
      <Dialog isOpen title="Second" />
    </>
  );
}

test('a second dialog waits until the first has closed', () => {
  render(<TwoDialogs isFirstOpen />);
  expect(screen.queryByText('Second')).toBeNull();
  screen.rerender(<TwoDialogs isFirstOpen={false} />);
  expect(screen.getByText('Second')).toBeTruthy();
});
