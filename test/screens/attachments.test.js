import { screen } from '@testing-library/react-native';
import { fillInputs, openTab, pressButton } from './support/actions';
import { launchOnTripDetail, mountApp, openTripDetail, restartApp } from './support/app';
import { flushUpdates, setAppState } from './support/device';
import { getButton, getTitle } from './support/queries';

const PHOTO = { name: 'load.jpg' };
const WAYBILL = { name: 'cmr.pdf', mime: 'application/pdf' };

async function launchOnAttachments() {
  const services = await launchOnTripDetail();
  await pressButton('Departure, 0 files');
  return services;
}

test('a cancelled picker adds nothing', async () => {
  await launchOnAttachments();
  await pressButton('Library');
  expect(screen.getByText('No departure photos yet')).toBeVisible();
});

test('a camera photo opens in the viewer and zooms', async () => {
  const { handles } = await launchOnAttachments();
  handles.queuePick('camera', [PHOTO]);
  await pressButton('Take photo');
  await pressButton(/^Photo 1/);
  await pressButton('Zoom in');
  expect(screen.getByLabelText('Photo 1')).toBeVisible();
  expect(getButton('Zoom out')).toBeVisible();
});

test('a document opens through the share sheet', async () => {
  const { handles } = await launchOnAttachments();
  handles.queuePick('documents', [WAYBILL]);
  await pressButton('Files');
  await pressButton('Document 1, cmr.pdf');
  await pressButton('Open');
  expect(handles.shared).toMatchObject([{ mime: 'application/pdf' }]);
});

test('a new receipt asks for its amount', async () => {
  const { handles } = await launchOnAttachments();
  await openTab('Receipts');
  handles.queuePick('library', [PHOTO]);
  await pressButton('Library');
  await fillInputs({ Amount: '12,5' });
  await pressButton('Save receipt');
  expect(getButton(/^Photo 1, 12\.50\sEUR/)).toBeVisible();
});

test('a denied camera permission leads to the system settings', async () => {
  const { handles } = await launchOnAttachments();
  handles.queuePick('camera', 'denied');
  await pressButton('Take photo');
  expect(getTitle()).toBe('Permission needed');
  await pressButton('Open settings');
  expect(handles.settingsOpened).toBe(1);
});

describe('after the process is killed while the camera is open', () => {
  async function launchAndOpenCamera() {
    const services = await launchOnAttachments();
    jest.spyOn(services.pickers, 'camera').mockReturnValue(new Promise(() => {}));
    await pressButton('Take photo');
    return services;
  }

  test('the pending photo is attached at the next launch', async () => {
    const services = await launchAndOpenCamera();
    services.handles.queuePick('pendingPhotos', [PHOTO]);
    await restartApp(services);
    expect(screen.getByText('Your last photo was added to Departure.')).toBeVisible();
    await openTripDetail();
    expect(getButton('Departure, 1 file')).toBeVisible();
  });

  test('a photo that is delivered when the activity resumes is attached', async () => {
    const services = await launchAndOpenCamera();
    await restartApp(services);
    services.handles.queuePick('pendingPhotos', [PHOTO]);
    await setAppState('active');
    expect(screen.getByText('Your last photo was added to Departure.')).toBeVisible();
  });

  test('an unreadable pending result is reported', async () => {
    const services = await launchAndOpenCamera();
    services.handles.queuePick('pendingPhotos', new Error('File not found'));
    await restartApp(services);
    expect(screen.getByText(/^Your last photo couldn't be recovered/)).toBeVisible();
  });
});

test('a document picked while the activity was recreated appears on its trip', async () => {
  const services = await launchOnAttachments();
  let resolvePicker;
  const pickerResult = new Promise((resolve) => {
    resolvePicker = resolve;
  });
  jest.spyOn(services.pickers, 'documents').mockReturnValue(pickerResult);
  await pressButton('Files');

  screen.unmount();
  await mountApp(services);
  resolvePicker([{ ...WAYBILL, uri: services.handles.put('%PDF-1.4') }]);
  await flushUpdates();

  await openTripDetail();
  expect(getButton('Departure, 1 file')).toBeVisible();
});
