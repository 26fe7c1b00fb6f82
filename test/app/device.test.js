import { configureStore } from '@reduxjs/toolkit';
import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Linking, NativeModules, Platform } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../src/context/ServicesContext.js';
import { createDeviceServices } from '../../src/services/device/index.js';
import { expoModuleMocks, nativeState } from './nativeMocks.js';

const services = createDeviceServices('https://api.example.com');
const { files, reminders, sharing, DateTimePicker } = services;

test('a build without an API URL fails with the name of the variable', () => {
  expect(() => createDeviceServices(undefined)).toThrow('EXPO_PUBLIC_API_URL');
});

describe('reminders', () => {
  test('schedule(at) replaces the previous reminder', async () => {
    await reminders.schedule(new Date(1000));
    await reminders.schedule(new Date(2000));
    const triggers = [...nativeState.notifications.values()].map(({ trigger }) => trigger);
    expect(triggers).toMatchObject([{ timestamp: 2000 }]);
  });

  test('cancel() removes the reminder', async () => {
    await reminders.schedule(new Date(1000));
    await reminders.cancel();
    expect(await reminders.scheduledIds()).toEqual([]);
  });

  test.each([
    [true, 'undetermined'],
    [false, 'denied'],
  ])('the status "denied" with canAskAgain=%s maps to %s', async (canAskAgain, expected) => {
    const { getPermissionsAsync } = expoModuleMocks.ExpoNotificationPermissionsModule;
    getPermissionsAsync.mockResolvedValueOnce({ status: 'denied', granted: false, canAskAgain });
    expect(await reminders.permission()).toBe(expected);
  });
});

describe('files', () => {
  const PHOTO_PATH = 'account/baby/one.jpg';

  beforeEach(() => files.write(PHOTO_PATH, Uint8Array.of(1, 2, 3)));

  test('write stores the file in the document directory', async () => {
    expect(await files.uri(PHOTO_PATH)).toContain('document');
  });

  test('copyIn copies the content', async () => {
    await files.copyIn(await files.uri(PHOTO_PATH), 'account/baby/two.jpg');
    expect([...(await files.read('account/baby/two.jpg'))]).toEqual([1, 2, 3]);
  });

  test("formPart returns the file descriptor that React Native's FormData expects", async () => {
    const expected = { uri: await files.uri(PHOTO_PATH), name: 'one.jpg', type: 'image/jpeg' };
    expect(await files.formPart(PHOTO_PATH, 'image/jpeg')).toEqual(expected);
  });

  test('remove deletes a directory recursively', async () => {
    await files.remove('account/baby');
    expect(await files.uri(PHOTO_PATH)).toBeNull();
  });

  test('readPart returns the requested byte range', async () => {
    expect([...(await files.readPart(await files.uri(PHOTO_PATH), 1, 2))]).toEqual([2, 3]);
  });

  test("removeTemporary deletes the image picker's copies", async () => {
    const pickedFile = new File(Paths.cache, 'ImagePicker', 'original.jpg');
    pickedFile.create({ intermediates: true });
    await files.removeTemporary();
    expect(pickedFile.exists).toBe(false);
  });

  test('a temporary file appends each write', async () => {
    const file = await files.createTemporary('log.tar');
    await file.write(Uint8Array.of(1, 2));
    await file.write(Uint8Array.of(3, 4));
    expect(await files.size(await file.close())).toBe(4);
  });
});

test('sendSms URL-encodes the message', async () => {
  await sharing.sendSms('Mia & Ivo?');
  expect(Linking.openURL).toHaveBeenCalledWith(
    expect.stringMatching(/^sms:[&?]body=Mia%20%26%20Ivo%3F$/),
  );
});

describe('DateTimePicker', () => {
  const store = configureStore({ reducer: () => ({ settings: { units: null } }) });
  const initialDate = new Date(2026, 2, 1);

  const PickerForm = ({ onPick }) => (
    <ServicesContext value={services}>
      <Provider store={store}>
        <PaperProvider>
          <DateTimePicker mode="date" value={initialDate} onPick={onPick} />
        </PaperProvider>
      </Provider>
    </ServicesContext>
  );

  if (Platform.OS === 'ios') {
    test('OK passes the selected date to onPick', async () => {
      const onPick = jest.fn();
      render(<PickerForm onPick={onPick} />);
      fireEvent.press(await screen.findByText('OK'));
      expect(onPick.mock.calls).toEqual([[initialDate]]);
    });
  } else {
    const openDialog = NativeModules.RNCDatePicker.open;
    const selectedDate = new Date(2026, 2, 5);

    beforeEach(() => {
      openDialog.mockReset();
      openDialog.mockResolvedValue({ action: 'dateSetAction', timestamp: selectedDate.getTime() });
    });

    test('the dialog passes the selected date to onPick', async () => {
      const onPick = jest.fn();
      render(<PickerForm onPick={onPick} />);
      await waitFor(() => expect(onPick.mock.calls).toEqual([[selectedDate]]));
    });

    test('a re-render does not reopen the dialog', () => {
      render(<PickerForm onPick={jest.fn()} />);
      screen.rerender(<PickerForm onPick={jest.fn()} />);
      expect(openDialog).toHaveBeenCalledTimes(1);
    });
  }
});
