const FAULTS_KEY = 'haulnote.dev.faults';
const ENROLMENT_KEY = 'haulnote.dev.enrolment';

/**
 * What the Dev tools panel sets. Every read goes to `storage`, so a browser test can change a
 * setting at any moment: `localStorage.setItem('haulnote.dev.faults', '{"camera":"refuse"}')`.
 */
export function createDevSettings(storage) {
  const faults = () => JSON.parse(storage.getItem(FAULTS_KEY)) ?? {};
  return {
    fault: (service) => faults()[service] ?? 'normal',
    setFault: (service, fault) =>
      storage.setItem(FAULTS_KEY, JSON.stringify({ ...faults(), [service]: fault })),
    enrolment: () => storage.getItem(ENROLMENT_KEY) ?? 'biometrics',
    setEnrolment: (enrolment) => storage.setItem(ENROLMENT_KEY, enrolment),
  };
}
