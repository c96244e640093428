import DateTimePicker from '@react-native-community/datetimepicker';
import axios, { AxiosError } from 'axios';
import { reloadAppAsync } from 'expo';
import { disk, File } from 'expo-file-system';
import { getPendingResultAsync, launchCameraAsync } from 'expo-image-picker';
import { act, fireEvent, render, screen, within } from 'expo-router/testing-library';
import { Appearance, AppState, Platform } from 'react-native';
import { AppFrame } from '@/components/AppFrame';
import { Input } from '@/components/form';
import { DayInput } from '@/components/form/DayInput';
import { ScanSheet } from '@/components/scan';
import { shell } from '@/platform/shell';
import { usePreferences } from '@/store/preferences';
import { useSession } from '@/store/session';
import { UNIT, withFake } from './app';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), reloadAppAsync: jest.fn() }));

const world = withFake();
const press = (element) => act(async () => fireEvent.press(element));
const row = (label) => within(screen.getAllByLabelText(label)[0]);

async function bench() {
  await world.admin('POST', '/units', UNIT);
  await world.open('production', '/task/u1~production');
  await world.sync();
  await screen.findByText('0%');
}

it('opens no second engine on the queue when the app is drawn afresh', async () => {
  await bench();
  const { link } = useSession.getState();
  await act(() => useSession.getState().resume());
  expect(useSession.getState().link).toBe(link);
  // React Native flattens a view that can collapse, and moves its children whenever `aria-hidden` stops that.
  const frames = screen.UNSAFE_queryAllByProps({ 'aria-hidden': false }).filter(({ type }) => type === 'View');
  expect(frames.map(({ props }) => props.collapsable)).toEqual([false]);
});

it.each([
  'java.security.cert.CertPathValidatorException: Trust anchor for certification path not found.',
  'The certificate for this server is invalid.'
])('names the cause when the phone says "%s"', async (responseText) => {
  await world.open('production', '/sync');
  await world.sync();
  const failure = new AxiosError('Network Error', 'ERR_NETWORK', undefined, { responseType: '', responseText });
  axios.request.mockRejectedValue(failure);
  await world.sync();
  expect(screen.getByText(/does not trust the server’s certificate/)).toBeOnTheScreen();
});

it("gives an iPhone's number pad a Done button, and a date picker the app's theme", async () => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');
  usePreferences.setState({ appearance: 'dark' });
  render(
    <AppFrame>
      <Input label="Amount" inputMode="decimal" />
      <DayInput label="Date" value="2027-01-04" onChange={() => {}} />
    </AppFrame>
  );
  await press(screen.getByRole('button'));
  const done = screen.getByLabelText('Amount').props.inputAccessoryViewButtonLabel;
  expect(done).toBe(Platform.OS === 'ios' ? 'Done' : undefined);
  expect(DateTimePicker.mock.lastCall[0].themeVariant).toBe('dark');
  expect(setColorScheme).toHaveBeenLastCalledWith('dark');
  await act(async () => usePreferences.setState({ appearance: 'system' }));
});

it('says so when the barcode reader cannot be loaded', async () => {
  jest.spyOn(shell, 'loadScanner').mockRejectedValue(new Error('404'));
  render(
    <AppFrame>
      <ScanSheet title="Scan" label="Serial" onScan={() => {}} onClose={() => {}} />
    </AppFrame>
  );
  await act(async () => {});
  expect(screen.getByText('The scanner could not start')).toBeOnTheScreen();
});

if (Platform.OS === 'android') {
  describe('the camera', () => {
    /** The app dies with the camera open at an item, and starts again on its home screen. */
    async function killAtCamera(meanwhile = () => {}) {
      await bench();
      for (const uri of disk.keys()) if (uri.startsWith('cache/')) disk.delete(uri);
      launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
      await press(row(/^Insulation/).getByLabelText(/photo/i));
      await press(row(/^Insulation/).getByText('Camera'));
      meanwhile();
      screen.unmount();
      useSession.getState().link.close();
      useSession.setState({ signedIn: false });
      await world.open(undefined);
      await screen.findByText('0%');
      expect(row(/^Insulation/).getByText('The app was closed while you were adding a photo')).toBeOnTheScreen();
    }

    it.each([
      ['the picker', () => getPendingResultAsync.mockResolvedValueOnce({ assets: [{ uri: 'cache/shot.jpg' }] })],
      ['the camera’s folder', () => new File('cache/ImagePicker/shot.jpeg').write(new Uint8Array(9))]
    ])('returns to the item after a kill, with the photo from %s', async (_source, meanwhile) => {
      await killAtCamera(meanwhile);
      await press(screen.getByText('Add the photo that you just took'));
      await world.sync();
      const { attachments, items } = await world.admin('GET', '/tasks/u1~production');
      expect(attachments).toMatchObject([{ itemId: items.find(({ label }) => label.startsWith('Insulation')).id }]);
    });

    it('says so when the photo is gone', async () => {
      await killAtCamera(() => new File('cache/ImagePicker/shot.jpeg').create());
      expect(screen.getByText('The photo did not arrive. Please add it again.')).toBeOnTheScreen();
    });

    it('offers a restart when the picker cancels without opening, and not when the person cancels', async () => {
      await bench();
      launchCameraAsync.mockImplementationOnce(async () => {
        AppState.addEventListener.mock.lastCall[1]('background');
        return { canceled: true, assets: null };
      });
      await press(screen.getByText('Camera'));
      expect(screen.queryByText('Restart the app')).toBeNull();

      launchCameraAsync.mockResolvedValueOnce({ canceled: true, assets: null });
      await press(screen.getByText('Camera'));
      await press(screen.getByText('Restart the app'));
      expect(reloadAppAsync).toHaveBeenCalled();
    });
  });
}
