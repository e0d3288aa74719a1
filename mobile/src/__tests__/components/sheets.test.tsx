import { fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';
import { SelectField } from '../../components/form/SelectField';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { DetailSheet } from '../../components/ui/DetailSheet';

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

describe('a sheet inside another', () => {
  beforeEach(() => {
    render(
      <BottomSheet title="Filters" onClose={jest.fn()}>
        <SelectField label="Entrance" options={[]} value={null} onChange={jest.fn()} />
      </BottomSheet>,
    );
    pressButton('Entrance');
  });

  it('presents no second modal', () => {
    expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
  });

  it('hides the outer sheet from a screen reader', () => {
    expect(screen.getByRole('heading')).toHaveTextContent('Entrance');
  });

  it("closes alone on Android's back button", () => {
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

    expect(screen.getByRole('heading')).toHaveTextContent('Filters');
  });
});

describe('DetailSheet', () => {
  beforeEach(() => {
    const revokeAction = {
      label: 'Revoke PIN',
      confirmation: {
        title: 'Revoke this PIN?',
        message: 'This is final.',
        confirmLabel: 'Revoke',
      },
      sendRequest: jest.fn(),
      successMessage: 'PIN revoked',
    };
    render(
      <DetailSheet title="Cleaner" destructiveAction={revokeAction} onClose={jest.fn()}>
        <Text>Front door</Text>
      </DetailSheet>,
    );
  });

  it('shows the confirmation in the modal that is already presented', () => {
    const { instance } = screen.UNSAFE_getByType(Modal);

    pressButton('Revoke PIN');

    expect(screen.getByRole('heading')).toHaveTextContent('Revoke this PIN?');
    expect(screen.UNSAFE_getByType(Modal).instance).toBe(instance);
  });

  it('returns to the details on Cancel', () => {
    pressButton('Revoke PIN');

    pressButton('Cancel');

    expect(screen.getByRole('heading')).toHaveTextContent('Cleaner');
  });
});
