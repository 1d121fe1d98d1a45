import { systemPrompts } from './systemPrompts';

const FLAG_KEY = 'haulnote.dev.lock';

export function createBrowserLock(devSettings) {
  return {
    readFlag: async () => localStorage.getItem(FLAG_KEY) === 'on',
    writeFlag: async (on) => localStorage.setItem(FLAG_KEY, on ? 'on' : 'off'),
    enrolment: async () => devSettings.enrolment(),

    async verify(reason) {
      if (devSettings.enrolment() === 'none') return false;
      const prompt = { title: 'Biometric check', text: reason, answers: ['Deny', 'Approve'] };
      return (await systemPrompts.ask(prompt)) === 'Approve';
    },

    // A browser has no app switcher to hide from.
    async shield() {},
  };
}
