import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { confirm } from '../components/confirm';
import ConfirmHost from '../components/ConfirmHost';
import MenuButton from '../components/MenuButton';

// React Native loads a component on first use, and this one must load while we are still Android.
const LoadedModal = Modal;
const openModals = () => screen.UNSAFE_queryAllByType(LoadedModal).length;
const letTimePass = () => act(() => jest.advanceTimersByTimeAsync(200));

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test('on iOS, nothing follows a sheet until it has closed', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.useFakeTimers();
  const answered = jest.fn();
  const ask = jest.fn(() => confirm({ title: 'Delete it?', action: 'Yes' }).then(answered));
  render(
    <>
      <MenuButton items={[{ icon: 'delete', label: 'Delete', onPress: ask }]} />
      <ConfirmHost />
    </>,
  );
  fireEvent.press(screen.getByLabelText('Menu'), { nativeEvent: {} });
  await letTimePass();
  fireEvent.press(screen.getByText('Delete'), { nativeEvent: {} });
  expect([openModals(), ask.mock.calls.length]).toEqual([0, 0]);

  await letTimePass();
  await letTimePass();
  await act(async () => fireEvent.press(screen.getByText('Yes'), { nativeEvent: {} }));
  expect([openModals(), answered.mock.calls.length]).toEqual([0, 0]);
  await letTimePass();
  expect(answered).toHaveBeenCalledWith(true);
});
