import { deviceServices } from '../../../src/services/deviceServices';
import { createBrowserFiles } from './files';
import { createBrowserLock } from './lock';
import MomentInput from './MomentInput';
import { print } from './print';
import { share } from './share';
import { systemPrompts } from './systemPrompts';

async function openSettings(devSettings) {
  const answer = await systemPrompts.ask({
    title: 'System settings',
    text: 'Let Haulnote use the camera and the photo library?',
    answers: ['Not now', 'Allow'],
  });
  if (answer !== 'Allow') return;
  devSettings.setFault('camera', 'normal');
  devSettings.setFault('library', 'normal');
}

/** The phone's services, with a stand-in for each one that has no web build. */
export function createBrowserServices(devSettings) {
  return {
    ...deviceServices,
    files: createBrowserFiles(),
    pickers: { ...deviceServices.pickers, openSettings: () => openSettings(devSettings) },
    print,
    share,
    lock: createBrowserLock(devSettings),
    MomentPicker: MomentInput,
  };
}
