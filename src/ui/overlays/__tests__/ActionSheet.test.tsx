import { render, screen, userEvent } from '@testing-library/react-native';
import { useState } from 'react';
import { ActionSheet } from '../ActionSheet';
import { Dialog } from '../Dialog';

function MenuWithDialog() {
  const [overlay, setOverlay] = useState('menu');
  const closeOverlay = () => setOverlay('none');
  return (
    <>
      {overlay === 'menu' && (
        <ActionSheet
          visible
          title="Workout"
          cancelLabel="Cancel"
          actions={[{ label: 'Discard', onPress: () => setOverlay('dialog') }]}
          onClose={closeOverlay}
        />
      )}
      <Dialog
        visible={overlay === 'dialog'}
        title="Discard workout?"
        buttons={[]}
        onClose={closeOverlay}
      />
    </>
  );
}

test('an action can replace the menu with a dialog', async () => {
  render(<MenuWithDialog />);
  await userEvent.press(screen.getByRole('button', { name: 'Discard' }));
  expect(screen.getByRole('heading')).toHaveTextContent('Discard workout?');
});
